import type { ArticleCategory } from '@/services/api/generated';

export const ARTICLE_CATEGORIES: ArticleCategory[] = ['advice', 'news', 'qa'];

export const CATEGORY_LABELS: Record<ArticleCategory, string> = {
  advice: 'Car advice',
  news: 'News',
  qa: 'Q&A',
};
