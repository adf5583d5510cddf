import { useEffect } from 'react';

import { useLiveQueryOptions } from '@/hooks/useConnection';
import { useJobPagesInfiniteQuery } from '@/services/api/repairs';

/** Loads every page of active jobs, so that the count of each stage is complete. */
export function useAllActiveJobsQuery() {
  const query = useJobPagesInfiniteQuery({ group: 'active' }, useLiveQueryOptions());
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}
