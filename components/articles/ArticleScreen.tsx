import { QueryContent } from '@/components/common/QueryContent';
import { Column, Divider, Header, Screen, Skeleton, SkeletonBlock, Text } from '@/design-system';
import { useAppSelector } from '@/hooks/useStore';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { contentApi, useGetArticleQuery } from '@/services/api/content';
import { flattenPages } from '@/services/api/paging';
import type { RootState } from '@/store';

import { ArticleCover } from './ArticleCover';
import { ARTICLE_CATEGORIES, CATEGORY_LABELS } from './categories';
import { formatByline } from './formatByline';
import { MarkdownBody } from './MarkdownBody';

/** The lists carry each body, so a listed article opens at once and offline. */
function selectListedArticle(state: RootState, id: string) {
  return ARTICLE_CATEGORIES.flatMap((category) =>
    flattenPages(contentApi.endpoints.articlePages.select(category)(state).data),
  ).find((article) => article.id === id);
}

const skeleton = (
  <Skeleton>
    <SkeletonBlock width="100%" height={170} />
    <SkeletonBlock width="80%" height={28} />
    <SkeletonBlock width="100%" />
    <SkeletonBlock width="60%" />
  </Skeleton>
);

export function ArticleScreen({ id }: { id: string }) {
  const query = useGetArticleQuery({ id }, REFETCH_OPTIONS);
  const listedArticle = useAppSelector((state) => selectListedArticle(state, id));
  const currentData = query.currentData ?? listedArticle;
  const title = currentData ? CATEGORY_LABELS[currentData.category] : 'Article';

  return (
    <Screen header={<Header title={title} />} gap="lg" onRefresh={query.refetch}>
      <QueryContent query={{ ...query, currentData }} subject="this article" skeleton={skeleton}>
        {(article) => (
          <>
            <ArticleCover article={article} />
            <Column gap="sm">
              <Text variant="heading" role="heading">
                {article.title}
              </Text>
              <Text color="secondary">{article.summary}</Text>
              <Text variant="caption" color="secondary">
                {formatByline(article)}
              </Text>
            </Column>
            <Divider />
            <MarkdownBody markdown={article.body} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
