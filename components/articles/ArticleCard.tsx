import { router } from 'expo-router';

import { Card, Column, Row, Text } from '@/design-system';
import type { Article } from '@/services/api/generated';

import { ArticleCover } from './ArticleCover';
import { formatByline } from './formatByline';

interface ArticleCardProps {
  article: Article;
  /** Shows the wide cover and the summary. */
  isFeatured: boolean;
}

export function ArticleCard({ article, isFeatured }: ArticleCardProps) {
  return (
    <Card gap="md" onPress={() => router.push(`/articles/${article.id}`)}>
      {isFeatured && <ArticleCover article={article} />}
      <Row gap="lg">
        {!isFeatured && <ArticleCover article={article} isThumbnail />}
        <Column fill gap="xs">
          <Text variant={isFeatured ? 'subheading' : 'label'}>{article.title}</Text>
          {isFeatured && <Text color="secondary">{article.summary}</Text>}
          <Text variant="caption" color="secondary">
            {formatByline(article)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
