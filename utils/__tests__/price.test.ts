import fc from 'fast-check';

import { formatAmount, formatPrice, parsePrice } from '../price';

test.each([
  ['250', 25000],
  ['19.99', 1999],
  ['1,250.50', 125050],
  ['1,250', 125000],
  ['1 250', 125000],
  ['S$ 88.5', 8850],
  ['88,50', 8850],
  [' $.50 ', 50],
  ['250 sgd', 25000],
  ['２５０', 25000],
])('parses %p as %p cents', (text, expectedCents) => {
  expect(parsePrice(text)).toEqual({ value: expectedCents });
});

test.each([
  ['1,2,3', /commas/],
  ['1.250,50', /commas/],
  ['0,250', /commas/],
  ['12.345', /two digits/],
  ['88 50', /amount/],
  ['-5', /amount/],
  ['1e3', /amount/],
  ['.', /amount/],
])('refuses %p and names the cause', (text, expectedMessage) => {
  expect(parsePrice(text)).toEqual({ error: expect.stringMatching(expectedMessage) });
});

test.each([
  [25000, 'S$250'],
  [8850, 'S$88.50'],
  [10000000, 'S$100,000'],
])('formats %p cents as %p', (cents, expectedText) => {
  expect(formatPrice(cents)).toBe(expectedText);
});

test('a formatted price parses back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom(formatAmount, formatPrice), (cents, format) => {
      expect(parsePrice(format(cents))).toEqual({ value: cents });
    }),
    { seed: 1 },
  );
});
