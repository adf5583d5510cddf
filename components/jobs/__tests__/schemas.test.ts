import { buildCollectionSchema, changeOrderSchema, delaySchema, ratingSchema } from '../schemas';

function parseCollection(fields) {
  const values = { finalPriceCents: '330', workDone: 'Brakes', mileageKm: '', ...fields };
  return buildCollectionSchema(33_000).safeParse(values);
}

function listMessages(result) {
  return result.error?.issues.map(({ message }) => message);
}

test.each([
  ['330', 33_000],
  ['S$ 88.5', 8850],
  ['0', 0],
])('a final price of %s is %i cents', (finalPriceCents, expectedCents) => {
  expect(parseCollection({ finalPriceCents }).data.finalPriceCents).toBe(expectedCents);
});

test('the final price never exceeds the agreed total', () => {
  expect(listMessages(parseCollection({ finalPriceCents: '330.01' }))).toEqual([
    'The final price cannot be more than the agreed total of S$330.',
  ]);
});

test('a blank final price is refused', () => {
  expect(listMessages(parseCollection({ finalPriceCents: ' ' }))).toEqual([
    'Enter the final price.',
  ]);
});

test.each([
  ['85,000', 85_000],
  ['85000 km', 85_000],
  ['', null],
])('a mileage of "%s" is %s', (mileageKm, expectedMileageKm) => {
  expect(parseCollection({ mileageKm }).data.mileageKm).toBe(expectedMileageKm);
});

test('blank extra work reports every missing field at once', () => {
  const values = { description: ' ', priceCents: '', extraHours: '', photoUris: [] };
  expect(listMessages(changeOrderSchema.safeParse(values))).toEqual([
    'Describe the extra work.',
    'Enter a price.',
  ]);
});

test.each(['2', '2h', '2 hrs', '2 Hours'])('extra time of "%s" is 2 hours', (text) => {
  expect(changeOrderSchema.shape.extraHours.parse(text)).toBe(2);
});

test('a delay needs a time and a reason', () => {
  expect(listMessages(delaySchema.safeParse({ readyAt: null, reason: '' }))).toEqual([
    'Choose a day and time.',
    'Say why it will take longer.',
  ]);
});

test('a rating needs at least one star', () => {
  expect(listMessages(ratingSchema.safeParse({ stars: 0, comment: '' }))).toEqual([
    'Choose from 1 to 5 stars.',
  ]);
});
