import { getDistanceOrigin } from '../quotes/distanceOrigin';

const AREAS = [{ id: 'bishan', name: 'Bishan', lat: 1.35, lng: 103.85 }];
const CHANGI = { lat: 1.36, lng: 103.99 };
const KUALA_LUMPUR = { lat: 3.14, lng: 101.69 };
const POSITIONED_REQUEST = { area: 'bishan', lat: 1.3, lng: 103.8 };

test.each([
  ['the device comes first', CHANGI, POSITIONED_REQUEST, 'device', 1.36],
  ["the request's position comes second", null, POSITIONED_REQUEST, 'request', 1.3],
  ['a device outside Singapore is ignored', KUALA_LUMPUR, POSITIONED_REQUEST, 'request', 1.3],
  ["the area's centre comes third", null, { area: 'bishan', lat: null, lng: null }, 'area', 1.35],
  ['Anywhere has no centre', null, { area: 'anywhere', lat: null, lng: null }, 'none', undefined],
])('%s', (_, devicePosition, request, expectedSource, expectedLat) => {
  const { source, position } = getDistanceOrigin(devicePosition, request, AREAS);
  expect([source, position?.lat]).toEqual([expectedSource, expectedLat]);
});
