import type { Article } from '@/services/api/generated';
import { formatDate, toDate } from '@/utils/date';
import { joinParts } from '@/utils/text';

const WORDS_PER_MINUTE = 180;

/** Formats "17 Jan 2027 · 2 min read". */
export function formatByline({ publishedAt, body }: Article): string {
  const minuteCount = Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
  return joinParts(formatDate(toDate(publishedAt)), `${minuteCount} min read`);
}
