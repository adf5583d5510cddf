import { useIsOffline } from '@/hooks/useConnection';
import type { ServiceRecord } from '@/services/api/generated';
import { type Cursor, flattenPages } from '@/services/api/paging';
import {
  useLazyListServiceRecordsQuery,
  useServiceRecordPagesInfiniteQuery,
} from '@/services/api/vehicles';

const MAX_PAGE_SIZE = 100;

/** Returns a function that resolves to a vehicle's whole history, or rejects. It never gives a part. */
export function useLoadAllRecords(vehicleId: string): () => Promise<ServiceRecord[]> {
  const [listRecords] = useLazyListServiceRecordsQuery();
  const cachedQuery = useServiceRecordPagesInfiniteQuery(vehicleId);
  const isOffline = useIsOffline();

  async function fetchRecordsFrom(cursor: Cursor): Promise<ServiceRecord[]> {
    const page = await listRecords({ id: vehicleId, cursor, limit: MAX_PAGE_SIZE }).unwrap();
    return page.nextCursor
      ? [...page.items, ...(await fetchRecordsFrom(page.nextCursor))]
      : page.items;
  }

  return async () => {
    const isCacheComplete = cachedQuery.currentData !== undefined && !cachedQuery.hasNextPage;
    if (isOffline && isCacheComplete) return flattenPages(cachedQuery.currentData);
    return fetchRecordsFrom(undefined);
  };
}
