import type { Place } from '@/components/nearby/place';

import { removeDuplicates } from '../removeDuplicates';

const station: Place = { id: 'a', kind: 'petrol', name: 'Shell', lat: 1.35, lng: 103.84 };
const adjacentStation: Place = { ...station, id: 'b', lat: 1.3502 };

test('keeps the longer name of a station that is mapped twice', () => {
  const namedStation = { ...adjacentStation, name: 'Shell Sample Road' };

  expect(removeDuplicates([station, namedStation])).toEqual([namedStation]);
});

test('keeps one place of a repeated id', () => {
  expect(removeDuplicates([station, { ...station, lat: 1.4 }])).toEqual([station]);
});

test.each<[string, Partial<Place>]>([
  ['another brand', { name: 'Esso' }],
  ['a name that only shares a prefix', { name: 'Shellfish Fuel' }],
  ['another kind', { kind: 'repair' }],
  ['the same name 100 m away', { lat: 1.3509 }],
])('keeps a neighbour with %s', (_name, overrides) => {
  expect(removeDuplicates([station, { ...adjacentStation, ...overrides }])).toHaveLength(2);
});

test('does not depend on the input order', () => {
  expect(removeDuplicates([adjacentStation, station])).toEqual(
    removeDuplicates([station, adjacentStation]),
  );
});
