import {
  api,
  type JobPage,
  type ListJobsApiArg,
  type ListRequestsApiArg,
  type ListWorkshopQuotesApiArg,
  type QuotePage,
  type RepairRequestPage,
} from './generated';
import { cacheRows, invalidateAfterCollection } from './listEffects';
import { type Cursor, CURSOR_PAGING } from './paging';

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
      moveJob: { invalidatesTags: (_, __, { id }) => getJobTags(id) },
      setJobDropOff: { invalidatesTags: (_, __, { id }) => getJobTags(id) },
      reportJobDelay: { invalidatesTags: (_, __, { id }) => getJobTags(id) },
      rateJob: { invalidatesTags: (_, __, { id }) => [...getJobTags(id), 'Reviews', 'Favourites'] },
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
        async onQueryStarted(_, lifecycle) {
          await Promise.all([cacheRows('getJob', lifecycle), invalidateAfterCollection(lifecycle)]);
        },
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
