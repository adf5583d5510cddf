import { isAcceptable } from '@/components/common/statuses';
import type { Quote } from '@/services/api/generated';
import { calculateDistanceKm, type Coordinates } from '@/utils/distance';

export interface RankedQuote extends Quote {
  /** Null when there is no position to measure from. */
  distanceKm: number | null;
  /** The first criterion that this quote wins among the acceptable quotes. */
  mark: Criterion | null;
}

/** In the order of precedence of their marks. */
export const CRITERIA = ['price', 'rating', 'distance', 'time'] as const;

export type Criterion = (typeof CRITERIA)[number];

export const MARK_LABELS: Record<Criterion, string> = {
  price: 'Lowest price',
  rating: 'Top rated',
  distance: 'Nearest',
  time: 'Fastest',
};

/** Returns the quote's cost under `criterion`. Lower is better, and an unknown cost is Infinity. */
export function getCost(quote: Omit<RankedQuote, 'mark'>, criterion: Criterion): number {
  switch (criterion) {
    case 'price':
      return quote.priceCents;
    case 'rating':
      return quote.workshop.ratingAvg === null ? Infinity : -quote.workshop.ratingAvg;
    case 'distance':
      return quote.distanceKm ?? Infinity;
    case 'time':
      return quote.estHours;
  }
}

/** Returns the lowest of `costs`, or null when it beats no other known cost. */
export function findWinningCost(costs: number[]): number | null {
  const knownCosts = costs.filter(Number.isFinite);
  const lowestCost = Math.min(...knownCosts);
  return knownCosts.some((cost) => cost > lowestCost) ? lowestCost : null;
}

/** Adds to each quote its distance from `origin` and its mark. */
export function rankQuotes(quotes: Quote[], origin: Coordinates | null): RankedQuote[] {
  const measuredQuotes = quotes.map((quote) => ({
    ...quote,
    distanceKm: origin && calculateDistanceKm(origin, quote.workshop),
  }));
  const candidates = measuredQuotes.filter(isAcceptable);
  const winningCosts = CRITERIA.map((criterion) =>
    findWinningCost(candidates.map((quote) => getCost(quote, criterion))),
  );
  return measuredQuotes.map((quote) => {
    const mark = CRITERIA.find(
      (criterion, index) => getCost(quote, criterion) === winningCosts[index],
    );
    return { ...quote, mark: mark && isAcceptable(quote) ? mark : null };
  });
}

function getGroupIndex(quote: Quote): number {
  if (quote.status === 'accepted') return 0;
  return isAcceptable(quote) ? 1 : 2;
}

function compareCosts(first: number, second: number): number {
  // Subtracting two infinite costs would give NaN.
  return first === second ? 0 : first - second;
}

/**
 * Orders the accepted quote, then acceptable ones, then the rest, each group best first by
 * `criterion`. Equal ratings go by rating count, and any other tie by price, then by arrival.
 */
export function sortQuotes(quotes: RankedQuote[], criterion: Criterion): RankedQuote[] {
  return [...quotes].sort(
    (first, second) =>
      getGroupIndex(first) - getGroupIndex(second) ||
      compareCosts(getCost(first, criterion), getCost(second, criterion)) ||
      (criterion === 'rating' ? second.workshop.ratingCount - first.workshop.ratingCount : 0) ||
      first.priceCents - second.priceCents ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
