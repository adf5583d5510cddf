import { buildQuote, ORIGIN } from './fixtures';
import { buildComparisonRows, selectPair } from '../compare/comparison';
import { rankQuotes } from '../quotes/ranking';

function getCells(label, leftFields, rightFields) {
  const pair = rankQuotes([buildQuote('a', leftFields), buildQuote('b', rightFields)], ORIGIN);
  return buildComparisonRows(pair).find((row) => row.label === label)?.cells;
}

describe('buildComparisonRows', () => {
  test('omits a row that neither quote states', () => {
    expect(getCells('Parts', {}, {})).toBeUndefined();
  });

  test('tells a zero amount from one that is not stated', () => {
    const breakdown = { partsCents: 15_000, labourCents: 10_000, feesCents: 0 };
    expect(getCells('Fees', { breakdown }, {}).map(({ text }) => text)).toEqual(['S$0', null]);
  });

  test('marks the longer warranty as better', () => {
    expect(getCells('Warranty', { warrantyMonths: 3 }, { warrantyMonths: 12 })).toEqual([
      { text: '3 months', isBetter: false },
      { text: '12 months', isBetter: true },
    ]);
  });

  test('marks neither side of a tie', () => {
    expect(getCells('Time', {}, {}).map(({ isBetter }) => isBetter)).toEqual([false, false]);
  });
});

describe('selectPair', () => {
  const quotes = ['a', 'b', 'c'].map((id) => buildQuote(id));

  test.each([
    ['starts with the first two', [], ['a', 'b']],
    ['keeps the chosen two', ['c', 'a'], ['c', 'a']],
    ['replaces a withdrawn quote without moving the other', ['withdrawn', 'a'], ['b', 'a']],
  ])('%s', (_, chosenIds, expectedIds) => {
    expect(selectPair(quotes, chosenIds).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('gives null for a single quote', () => {
    expect(selectPair(quotes.slice(0, 1), [])).toBeNull();
  });
});
