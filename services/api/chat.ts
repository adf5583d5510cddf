import { api } from './generated';

const chatApi = api.enhanceEndpoints({
  endpoints: {
    getUnreadCounts: { providesTags: ['UnreadCounts'] },
  },
});

export const { useGetUnreadCountsQuery } = chatApi;
