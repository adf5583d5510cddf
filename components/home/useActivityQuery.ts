import type { QueryState } from '@/components/common/QueryContent';
import { useNow } from '@/hooks/useClock';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { Job } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import { useJobPagesInfiniteQuery, useRequestPagesInfiniteQuery } from '@/services/api/repairs';

import { type AttentionItem, listAttentionItems } from './attention';

export interface Activity {
  items: AttentionItem[];
  /** The newest job that was collected. */
  lastJob?: Job;
}

/** Joins the motorist's open requests and jobs into one query state. */
export function useActivityQuery(): QueryState<Activity> {
  const requestsQuery = useRequestPagesInfiniteQuery({ group: 'open' }, REFETCH_OPTIONS);
  const activeJobsQuery = useJobPagesInfiniteQuery({ group: 'active' }, REFETCH_OPTIONS);
  const closedJobsQuery = useJobPagesInfiniteQuery({ group: 'closed' }, REFETCH_OPTIONS);
  const queries = [requestsQuery, activeJobsQuery, closedJobsQuery];
  const failedQuery = queries.find((query) => query.isError && !query.currentData);

  const closedJobs = flattenPages(closedJobsQuery.currentData);
  const items = listAttentionItems(
    [...flattenPages(activeJobsQuery.currentData), ...closedJobs],
    flattenPages(requestsQuery.currentData),
    useNow(),
  );
  const lastJob = closedJobs.find(({ status }) => status === 'collected');
  const isLoaded = queries.every((query) => query.currentData);
  return {
    currentData: isLoaded ? { items, lastJob } : undefined,
    isError: failedQuery !== undefined,
    error: failedQuery?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
