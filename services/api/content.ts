import { api, type ArticleCategory, type ArticlePage, type HotlinePage } from './generated';
import { type Cursor, CURSOR_PAGING } from './paging';

// Every row carries its body, and the first page of each category is stored for offline reading.
const ARTICLE_PAGE_SIZE = 10;

export const contentApi = api
  .enhanceEndpoints({
    endpoints: {
      listHotlines: {
        query: () => ({
          url: '/hotlines',
          // An empty list counts as a failure, so that it never replaces the cached numbers.
          validateStatus: (response, body: Partial<HotlinePage> | null) =>
            response.ok && Boolean(body?.items?.length),
        }),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      articlePages: build.infiniteQuery<ArticlePage, ArticleCategory, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/articles',
          params: { category: queryArg, cursor: pageParam, limit: ARTICLE_PAGE_SIZE },
        }),
      }),
    }),
  });

export const { useListHotlinesQuery, useArticlePagesInfiniteQuery, useGetArticleQuery } =
  contentApi;
