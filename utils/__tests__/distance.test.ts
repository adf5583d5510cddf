import { calculateDistanceKm, formatDistance } from '../distance';

test('one degree of latitude is 111.2 km', () => {
  expect(calculateDistanceKm({ lat: 1, lng: 103 }, { lat: 2, lng: 103 })).toBeCloseTo(111.19, 2);
});

test.each([
  [0.348, '350 m'],
  [0.998, '1.0 km'],
  [1.24, '1.2 km'],
])('formats %p km as %p', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
