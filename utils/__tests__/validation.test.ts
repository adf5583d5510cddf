import fc from 'fast-check';

import { LIMITS } from '@/services/api/limits.generated';

import {
  buildMileageSchema,
  buildPriceSchema,
  buildTextSchema,
  requireNumber,
} from '../validation';
import { formatMileage } from '../vehicle';

const mileageSchema = buildMileageSchema(LIMITS.VehicleInput.mileageKm);
const priceSchema = requireNumber(buildPriceSchema(LIMITS.QuoteInput.priceCents), 'Enter a price.');

function getMessages(schema, text) {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message);
}

test.each([
  ['85,000', 85000],
  ['85000 km', 85000],
  ['85 000KM', 85000],
  ['  ', null],
])('reads the mileage %p as %p', (text, expectedKm) => {
  expect(mileageSchema.parse(text)).toBe(expectedKm);
});

test.each(['85000.6', '85.000', '85,00'])('refuses the fractional mileage %p', (text) => {
  expect(getMessages(mileageSchema, text)).toEqual(['Enter a whole number, with no decimals.']);
});

test('a formatted mileage parses back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), (km) => mileageSchema.parse(formatMileage(km)) === km),
    { seed: 1 },
  );
});

test.each([
  ['', 'Enter a price.'],
  ['100000.01', 'Enter a price from S$1 to S$100,000.'],
])('gives one message for the required price %p', (text, expectedMessage) => {
  expect(getMessages(priceSchema, text)).toEqual([expectedMessage]);
});

test('counts text in code points after trimming', () => {
  expect(buildTextSchema({ maxLength: 2 }).parse(' 🚗🚗 ')).toBe('🚗🚗');
});
