import { PARTS_GRADE_LABELS } from '@/components/common/statuses';
import { formatDate, formatDay } from '@/utils/date';
import { formatDistance } from '@/utils/distance';
import { formatPrice } from '@/utils/price';
import { formatCount } from '@/utils/text';

import { findWinningCost, getCost, type RankedQuote } from '../quotes/ranking';

export type QuotePair = [RankedQuote, RankedQuote];

interface ComparisonRow {
  label: string;
  /** One for each quote. `text` is null when that quote does not state the value. */
  cells: { text: string | null; isBetter: boolean }[];
}

interface Attribute {
  label: string;
  format: (quote: RankedQuote) => string | null | undefined;
  /** Lower is better. An attribute without it has no better side. */
  getCost?: (quote: RankedQuote) => number;
}

function formatWarranty(monthCount: number | null): string | null {
  if (monthCount === null) return null;
  return monthCount === 0 ? 'None' : formatCount(monthCount, 'month');
}

const ATTRIBUTES: Attribute[] = [
  { label: 'Parts', format: ({ breakdown }) => breakdown && formatPrice(breakdown.partsCents) },
  { label: 'Labour', format: ({ breakdown }) => breakdown && formatPrice(breakdown.labourCents) },
  { label: 'Fees', format: ({ breakdown }) => breakdown && formatPrice(breakdown.feesCents) },
  {
    label: 'Parts grade',
    format: ({ partsGrade }) => partsGrade && PARTS_GRADE_LABELS[partsGrade],
  },
  {
    label: 'Warranty',
    format: (quote) => formatWarranty(quote.warrantyMonths),
    getCost: ({ warrantyMonths }) => (warrantyMonths === null ? Infinity : -warrantyMonths),
  },
  {
    label: 'Time',
    format: (quote) => formatCount(quote.estHours, 'hour'),
    getCost: (quote) => getCost(quote, 'time'),
  },
  {
    label: 'Distance',
    format: ({ distanceKm }) => (distanceKm === null ? null : formatDistance(distanceKm)),
    getCost: (quote) => getCost(quote, 'distance'),
  },
  {
    label: 'Earliest drop-off',
    format: ({ earliestDropOffDate }) => earliestDropOffDate && formatDay(earliestDropOffDate),
  },
  { label: 'Valid until', format: (quote) => formatDate(quote.validUntil) },
  { label: 'Note', format: (quote) => quote.note || null },
];

/** Returns a row for each attribute that at least one of the quotes states. */
export function buildComparisonRows(pair: QuotePair): ComparisonRow[] {
  return ATTRIBUTES.map((attribute) => {
    const costs = pair.map((quote) => attribute.getCost?.(quote) ?? Infinity);
    const winningCost = findWinningCost(costs);
    const cells = pair.map((quote, index) => ({
      text: attribute.format(quote) ?? null,
      isBetter: costs[index] === winningCost,
    }));
    return { label: attribute.label, cells };
  }).filter(({ cells }) => cells.some(({ text }) => text !== null));
}

/**
 * Returns the two quotes that `chosenIds` name. A side with no id, or whose quote has left `quotes`,
 * takes the first quote that is not on the other side.
 */
export function selectPair(quotes: RankedQuote[], chosenIds: string[]): QuotePair | null {
  const [chosenLeft, chosenRight] = chosenIds.map((id) => quotes.find((quote) => quote.id === id));
  const left = chosenLeft ?? quotes.find((quote) => quote !== chosenRight);
  const right = chosenRight ?? quotes.find((quote) => quote !== left);
  return left && right ? [left, right] : null;
}
