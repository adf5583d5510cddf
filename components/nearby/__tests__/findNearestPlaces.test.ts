import fc from 'fast-check';

import placesFile from '@/assets/data/places.json';
import { calculateDistanceKm, isInSingapore, SINGAPORE_CENTRE } from '@/utils/distance';

import { findNearestPlaces, MAX_NEARBY_COUNT } from '../findNearestPlaces';
import { PLACE_KINDS } from '../place';

const placeArbitrary = fc.record({
  id: fc.uuid(),
  kind: fc.constant('carpark' as const),
  name: fc.constant('Sample'),
  lat: fc.double({ min: 1.15, max: 1.48, noNaN: true }),
  lng: fc.double({ min: 103.59, max: 104.1, noNaN: true }),
});

test('returns the nearest places in ascending distance', () => {
  fc.assert(
    fc.property(fc.array(placeArbitrary, { maxLength: 120, size: 'max' }), (places) => {
      const expectedDistances = places
        .map((place) => calculateDistanceKm(SINGAPORE_CENTRE, place))
        .sort((first, second) => first - second)
        .slice(0, MAX_NEARBY_COUNT);

      const nearestPlaces = findNearestPlaces(places, SINGAPORE_CENTRE);

      expect(nearestPlaces.map((place) => place.distanceKm)).toEqual(expectedDistances);
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('the bundled list', () => {
  const { places } = placesFile;

  test('has places of exactly the known kinds', () => {
    expect(new Set(places.map((place) => place.kind))).toEqual(new Set(PLACE_KINDS));
  });

  test('lies within Singapore', () => {
    expect(places.filter((place) => !isInSingapore(place))).toEqual([]);
  });

  test('has unique ids', () => {
    expect(new Set(places.map((place) => place.id)).size).toBe(places.length);
  });
});
