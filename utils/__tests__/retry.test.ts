import { isStoredAsSent } from '../retry';

const stored = { id: 'a', note: null, breakdown: { fees: 0, parts: 5 }, photoUrls: ['x', 'y'] };

test.each([
  ['fewer fields', { id: 'a' }],
  ['undefined for null', { note: undefined }],
  ['null for an absent field', { grade: null }],
  ['nested fields in another order', { breakdown: { parts: 5, fees: 0 } }],
])('a row matches input with %s', (_, sent) => {
  expect(isStoredAsSent(stored, sent)).toBe(true);
});

test.each([
  ['an added value', { note: 'Pads' }],
  ['a changed nested value', { breakdown: { fees: 1, parts: 5 } }],
  ['a removed object', { breakdown: undefined }],
  ['a shorter list', { photoUrls: ['x'] }],
])('a row does not match input with %s', (_, sent) => {
  expect(isStoredAsSent(stored, sent)).toBe(false);
});
