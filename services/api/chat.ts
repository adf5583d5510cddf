import { api, type MessagePage, type Thread, type ThreadKind, type ThreadPage } from './generated';
import { type Cursor, CURSOR_PAGING } from './paging';

const MESSAGE_PAGE_SIZE = 50;

export const chatApi = api
  .enhanceEndpoints({
    endpoints: {
      getUnreadCounts: { providesTags: ['UnreadCounts'] },
      openThread: { invalidatesTags: ['Threads'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      threadPages: build.infiniteQuery<ThreadPage, ThreadKind, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: kind, pageParam }) => ({
          url: '/threads',
          params: { kind, cursor: pageParam },
        }),
        providesTags: ['Threads'],
      }),
      // These two reads are mutations so that they bypass the cache: the conversations slice holds their results.
      loadThread: build.mutation<Thread, string>({
        query: (threadId) => ({ url: `/threads/${encodeURIComponent(threadId)}` }),
      }),
      loadMessages: build.mutation<MessagePage, { threadId: string; cursor?: string }>({
        query: ({ threadId, cursor }) => ({
          url: `/threads/${encodeURIComponent(threadId)}/messages`,
          params: { cursor, limit: MESSAGE_PAGE_SIZE },
        }),
      }),
    }),
  });

export const { useGetUnreadCountsQuery, useThreadPagesInfiniteQuery } = chatApi;
