import { useState } from 'react';

import { PagedList } from '@/components/common/PagedList';
import { EmptyState, Header, ScreenFrame, TopTabs } from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useArticlePagesInfiniteQuery } from '@/services/api/content';
import type { ArticleCategory } from '@/services/api/generated';

import { ArticleCard } from './ArticleCard';
import { ARTICLE_CATEGORIES, CATEGORY_LABELS } from './categories';

const TABS = ARTICLE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function ArticlesScreen() {
  const [category, setCategory] = useState<ArticleCategory>('advice');
  const query = useArticlePagesInfiniteQuery(category, REFETCH_OPTIONS);

  return (
    <ScreenFrame
      header={
        <>
          <Header title="Articles" />
          <TopTabs label="Category" options={TABS} value={category} onChange={setCategory} />
        </>
      }
    >
      <PagedList
        key={category}
        query={query}
        subject="the articles"
        renderItem={(article, index) => <ArticleCard article={article} isFeatured={index === 0} />}
        emptyState={
          <EmptyState
            icon="newspaper-outline"
            title="Nothing here yet"
            message="New articles will appear here. Try another tab for now."
          />
        }
      />
    </ScreenFrame>
  );
}
