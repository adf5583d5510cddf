import { useGetCatalogQuery } from '@/services/api/catalog';
import type { Catalog } from '@/services/api/generated';

/** Returns the catalog's services, or none until it has loaded. The root navigator keeps it fresh. */
export function useServices(): Catalog['services'] {
  return useGetCatalogQuery(undefined, { refetchOnMountOrArgChange: false }).data?.services ?? [];
}
