import fc from 'fast-check';

import { buildQuote, ORIGIN } from './fixtures';
import { CRITERIA, rankQuotes, sortQuotes } from '../quotes/ranking';

function getSortedIds(quotes, criterion, origin = ORIGIN) {
  return sortQuotes(rankQuotes(quotes, origin), criterion).map(({ id }) => id);
}

function getMarks(quotes, origin = ORIGIN) {
  return rankQuotes(quotes, origin).map(({ mark }) => mark);
}

describe('sortQuotes', () => {
  const quotes = [
    buildQuote('a', { priceCents: 30_000, ratingAvg: 4.9, distanceKm: 9, estHours: 5 }),
    buildQuote('b', { priceCents: 9_000, ratingAvg: 3.2, distanceKm: 4, estHours: 48 }),
    buildQuote('c', { priceCents: 100_000, ratingAvg: 4.1, distanceKm: 1, estHours: 2 }),
  ];

  test.each([
    ['price', ['b', 'a', 'c']],
    ['rating', ['a', 'c', 'b']],
    ['distance', ['c', 'b', 'a']],
    ['time', ['c', 'a', 'b']],
  ])('orders by %s, best first', (criterion, expectedIds) => {
    expect(getSortedIds(quotes, criterion)).toEqual(expectedIds);
  });

  test('puts unrated workshops last', () => {
    const unrated = buildQuote('unrated', { ratingAvg: null, ratingCount: 0 });
    expect(getSortedIds([unrated, buildQuote('low', { ratingAvg: 1 })], 'rating')).toEqual([
      'low',
      'unrated',
    ]);
  });

  test('orders equal ratings by rating count', () => {
    const tiedQuotes = [
      buildQuote('few', { ratingCount: 2 }),
      buildQuote('many', { ratingCount: 90 }),
    ];
    expect(getSortedIds(tiedQuotes, 'rating')).toEqual(['many', 'few']);
  });

  test('orders by price when distances are unknown', () => {
    expect(getSortedIds(quotes, 'distance', null)).toEqual(['b', 'a', 'c']);
  });

  test('puts an expired quote after acceptable ones', () => {
    const expired = buildQuote('expired', { priceCents: 100, isExpired: true });
    expect(getSortedIds([expired, buildQuote('valid')], 'price')).toEqual(['valid', 'expired']);
  });

  test('puts the accepted quote before declined ones', () => {
    const declined = buildQuote('declined', { priceCents: 100, status: 'declined' });
    const accepted = buildQuote('accepted', { status: 'accepted' });
    expect(getSortedIds([declined, accepted], 'price')).toEqual(['accepted', 'declined']);
  });

  test('gives one order whatever the input order', () => {
    const fieldsArbitrary = fc.record({
      priceCents: fc.constantFrom(100, 200),
      estHours: fc.constantFrom(1, 2),
      ratingAvg: fc.constantFrom(null, 4, 5),
      isExpired: fc.boolean(),
    });
    const property = fc.property(
      fc.array(fieldsArbitrary),
      fc.constantFrom(...CRITERIA),
      (rows, criterion) => {
        const input = rows.map((fields, index) =>
          buildQuote(String(index), { ...fields, createdAt: new Date(index * 1000).toISOString() }),
        );
        expect(getSortedIds([...input].reverse(), criterion)).toEqual(
          getSortedIds(input, criterion),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('marks', () => {
  test('each criterion marks its winner', () => {
    const quotes = [
      buildQuote('a', { priceCents: 100 }),
      buildQuote('b', { ratingAvg: 5 }),
      buildQuote('c', { distanceKm: 1 }),
      buildQuote('d', { estHours: 1 }),
      buildQuote('e'),
    ];
    expect(getMarks(quotes)).toEqual(['price', 'rating', 'distance', 'time', null]);
  });

  test('a quote that wins several criteria shows the first, and the rest pass to no runner-up', () => {
    const quotes = [
      buildQuote('a', { ratingAvg: 5, estHours: 1 }),
      buildQuote('b', { estHours: 2 }),
      buildQuote('c'),
    ];
    expect(getMarks(quotes)).toEqual(['rating', null, null]);
  });

  test('a single quote has no mark', () => {
    expect(getMarks([buildQuote('a')])).toEqual([null]);
  });

  test('quotes that tie for the best share the mark', () => {
    const quotes = [buildQuote('a'), buildQuote('b'), buildQuote('c', { priceCents: 90_000 })];
    expect(getMarks(quotes)).toEqual(['price', 'price', null]);
  });

  test('a rating does not win against unrated workshops alone', () => {
    expect(
      getMarks([buildQuote('a', { ratingAvg: 1 }), buildQuote('b', { ratingAvg: null })]),
    ).toEqual([null, null]);
  });

  test('no quote is nearest without an origin', () => {
    expect(getMarks([buildQuote('a', { distanceKm: 1 }), buildQuote('b')], null)).toEqual([
      null,
      null,
    ]);
  });

  test('an expired quote neither takes nor blocks a mark', () => {
    const quotes = [
      buildQuote('a', { priceCents: 100, isExpired: true }),
      buildQuote('b', { priceCents: 200 }),
      buildQuote('c'),
    ];
    expect(getMarks(quotes)).toEqual([null, 'price', null]);
  });
});
