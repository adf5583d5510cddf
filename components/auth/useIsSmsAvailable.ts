import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetCatalogQuery } from '@/services/api/catalog';

/** Returns false once the catalog says that the server has no SMS gateway. */
export function useIsSmsAvailable(): boolean {
  return useGetCatalogQuery(undefined, REFETCH_OPTIONS).data?.providers.sms !== false;
}
