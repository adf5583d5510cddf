import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';

import {
  api,
  type JobPage,
  type ListJobsApiArg,
  type ListRequestsApiArg,
  type ListWorkshopQuotesApiArg,
  type QuotePage,
  type RepairRequestPage,
} from './generated';
import { type Cursor, CURSOR_PAGING, flattenPages, type Page } from './paging';

const REQUEST_LIST = { type: 'Requests', id: 'list' } as const;
const QUOTE_LIST = { type: 'Quotes', id: 'list' } as const;
const JOB_LIST = { type: 'Jobs', id: 'list' } as const;

/** Returns the tags that a change to a request or its quotes outdates. */
export function getRequestTags(id: string | undefined) {
  const listTags = [REQUEST_LIST, QUOTE_LIST, 'Dashboard'] as const;
  return id ? ([{ type: 'Requests', id }, ...listTags] as const) : listTags;
}

/** Returns the tags that a change to a job outdates. Without `id`, that is every job. */
export function getJobTags(id: string | undefined) {
  return [{ type: 'Jobs', id }, JOB_LIST, REQUEST_LIST, 'Dashboard'] as const;
}

/** Collecting a job also writes a service record and can raise the vehicle's mileage. */
const COLLECTION_TAGS = ['ServiceRecords', 'Vehicles'] as const;

interface ListLifecycle<Row> {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  getState: () => Parameters<ReturnType<typeof api.endpoints.getJob.select>>[0];
  queryFulfilled: Promise<{ data: InfiniteData<Page<Row>, Cursor> }>;
}

/** Caches each row of a list as its detail entry, so that its screen opens at once and offline. */
async function cacheRows<Row extends JobPage['items'][0] | RepairRequestPage['items'][0]>(
  endpointName: 'getJob' | 'getRequest',
  { dispatch, getState, queryFulfilled }: ListLifecycle<Row>,
) {
  const startedAt = Date.now();
  const result = await queryFulfilled.catch(() => undefined);
  const outdatedRows = flattenPages(result?.data).filter(({ id }) => {
    const entry = api.endpoints[endpointName].select({ id })(getState());
    return !entry.isLoading && (entry.fulfilledTimeStamp ?? 0) < startedAt;
  });
  const entries = outdatedRows.map((row) => ({ endpointName, arg: { id: row.id }, value: row }));
  dispatch(
    api.util.upsertQueryEntries(entries as Parameters<typeof api.util.upsertQueryEntries>[0]),
  );
}

const repairsApi = api
  .enhanceEndpoints({
    endpoints: {
      getRequest: {
        providesTags: (request, _, { id }) => [
          { type: 'Requests', id },
          ...(request?.job ? [{ type: 'Jobs', id: request.job.id } as const] : []),
        ],
      },
      listRequestQuotes: { providesTags: (_, __, { id }) => [{ type: 'Requests', id }] },
      listWorkshopQuotes: { providesTags: [QUOTE_LIST] },
      getJob: { providesTags: (_, __, { id }) => [{ type: 'Jobs', id }] },
      getDashboard: { providesTags: ['Dashboard'] },

      createRequest: { invalidatesTags: [REQUEST_LIST] },
      cancelRequest: { invalidatesTags: (_, __, { id }) => getRequestTags(id) },
      createQuote: { invalidatesTags: (_, __, { id }) => getRequestTags(id) },
      withdrawQuote: { invalidatesTags: (quote) => getRequestTags(quote?.requestId) },
      acceptQuote: { invalidatesTags: (job) => [...getRequestTags(job?.requestId), JOB_LIST] },
      moveJob: {
        invalidatesTags: (job, _, { id }) => [
          ...getJobTags(id),
          ...(job?.status === 'collected' ? COLLECTION_TAGS : []),
        ],
      },
      setJobDropOff: { invalidatesTags: (_, __, { id }) => getJobTags(id) },
      reportJobDelay: { invalidatesTags: (_, __, { id }) => getJobTags(id) },
      rateJob: { invalidatesTags: (_, __, { id }) => [...getJobTags(id), 'Reviews'] },
      createChangeOrder: { invalidatesTags: (_, __, { id }) => getJobTags(id) },
      approveChangeOrder: { invalidatesTags: (changeOrder) => getJobTags(changeOrder?.jobId) },
      declineChangeOrder: { invalidatesTags: (changeOrder) => getJobTags(changeOrder?.jobId) },
      withdrawChangeOrder: { invalidatesTags: (changeOrder) => getJobTags(changeOrder?.jobId) },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestPages: build.infiniteQuery<RepairRequestPage, ListRequestsApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/requests',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: [REQUEST_LIST],
        onQueryStarted: (_, lifecycle) => cacheRows('getRequest', lifecycle),
      }),
      openRequestPages: build.infiniteQuery<RepairRequestPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/open-requests', params: { cursor: pageParam } }),
        providesTags: [REQUEST_LIST],
        onQueryStarted: (_, lifecycle) => cacheRows('getRequest', lifecycle),
      }),
      quotePages: build.infiniteQuery<QuotePage, ListWorkshopQuotesApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/quotes',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: [QUOTE_LIST],
      }),
      jobPages: build.infiniteQuery<JobPage, ListJobsApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/jobs',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: [JOB_LIST],
        onQueryStarted: (_, lifecycle) => cacheRows('getJob', lifecycle),
      }),
    }),
  });

export const {
  useRequestPagesInfiniteQuery,
  useOpenRequestPagesInfiniteQuery,
  useGetRequestQuery,
  useCreateRequestMutation,
  useCancelRequestMutation,
  useListRequestQuotesQuery,
  useListWorkshopQuotesQuery,
  useQuotePagesInfiniteQuery,
  useCreateQuoteMutation,
  useWithdrawQuoteMutation,
  useAcceptQuoteMutation,
  useJobPagesInfiniteQuery,
  useGetJobQuery,
  useMoveJobMutation,
  useSetJobDropOffMutation,
  useReportJobDelayMutation,
  useRateJobMutation,
  useCreateChangeOrderMutation,
  useApproveChangeOrderMutation,
  useDeclineChangeOrderMutation,
  useWithdrawChangeOrderMutation,
  useGetDashboardQuery,
} = repairsApi;
