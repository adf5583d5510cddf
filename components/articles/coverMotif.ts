import type { IconName, Tone } from '@/design-system';
import type { Article, ArticleCategory } from '@/services/api/generated';

interface CoverMotif {
  icon: IconName;
  tone: Tone;
}

/** The first pattern that matches an article's title decides its drawn cover. */
const TOPIC_MOTIFS: [RegExp, CoverMotif][] = [
  [/ambulance|emergency/i, { icon: 'medkit', tone: 'error' }],
  [/breakdown|broken down|\btow/i, { icon: 'warning', tone: 'brand' }],
  [/accident|insur/i, { icon: 'shield-checkmark', tone: 'brand' }],
  [/warning light|dashboard/i, { icon: 'speedometer', tone: 'warning' }],
  [/\b(wet|rain|floods?|wipers?)\b/i, { icon: 'rainy', tone: 'success' }],
  [/diesel|hybrid|electric/i, { icon: 'leaf', tone: 'success' }],
  [/road tax|renew/i, { icon: 'calendar', tone: 'success' }],
  [/quote|price|approval/i, { icon: 'pricetags', tone: 'warning' }],
];

const CATEGORY_MOTIFS: Record<ArticleCategory, CoverMotif> = {
  advice: { icon: 'construct', tone: 'brand' },
  news: { icon: 'newspaper', tone: 'warning' },
  qa: { icon: 'help-buoy', tone: 'success' },
};

export function getCoverMotif({ title, category }: Article): CoverMotif {
  return TOPIC_MOTIFS.find(([pattern]) => pattern.test(title))?.[1] ?? CATEGORY_MOTIFS[category];
}
