import { parseOverpass } from '../parseOverpass';
import { buildNode, buildOverpassJson } from './samples';

const STATION_TAGS = { amenity: 'fuel', name: 'Sample Station' };

const parseElement = (element: unknown) => parseOverpass(buildOverpassJson(element))[0];

test('converts a petrol station with its address', () => {
  const node = buildNode({ ...STATION_TAGS, 'addr:housenumber': '5', 'addr:street': 'Sample Way' });

  expect(parseElement(node)).toMatchObject({
    place: {
      id: 'osm-node-1',
      kind: 'petrol',
      name: 'Sample Station',
      lat: 1.35,
      lng: 103.84,
      detail: '5 Sample Way',
    },
  });
});

test('takes the position of a way from its centre', () => {
  const way = { type: 'way', id: 2, center: { lat: 1.3, lon: 103.9 }, tags: STATION_TAGS };

  expect(parseElement(way)).toMatchObject({ place: { lat: 1.3, lng: 103.9 } });
});

test.each(['car_repair', 'tyres', 'car; car_repair'])('reads shop=%s as repair', (shop) => {
  expect(parseElement(buildNode({ shop, name: 'A' }))).toMatchObject({ place: { kind: 'repair' } });
});

test.each([
  [{ name: 'ESSO  Sample' }, 'Esso Sample'],
  [{ name: ' ', brand: 'Shell' }, 'Shell'],
  [{ operator: 'spc' }, 'SPC'],
  [{ name: '加油站', 'name:en': 'Sample Station' }, 'Sample Station'],
])('names a station with tags %j', (tags, expectedName) => {
  expect(parseElement(buildNode({ amenity: 'fuel', ...tags }))).toMatchObject({
    place: { name: expectedName },
  });
});

test('drops a private station', () => {
  expect(parseElement(buildNode({ ...STATION_TAGS, access: 'private' }))?.status).toBe('private');
});

test.each([
  [buildNode({ amenity: 'fuel' }), 'node/1 has no name'],
  [buildNode({ amenity: 'cafe', name: 'A' }), 'node/1 is not tagged'],
  [{ type: 'way', id: 2, tags: STATION_TAGS }, '"out center"'],
  [{ ...buildNode(STATION_TAGS), lat: 1.52 }, 'outside Singapore'],
  [{ ...buildNode(STATION_TAGS), lat: 'north' }, 'lat: '],
])('rejects element %j by its number', (element, expectedReason) => {
  expect(parseOverpass(buildOverpassJson(buildNode(STATION_TAGS), element))[1]).toEqual({
    location: 'element 2',
    status: 'rejected',
    reason: expect.stringContaining(expectedReason),
  });
});

test.each([
  ['<osm version="0.6"></osm>', '[out:json]'],
  ['{"type":"FeatureCollection","features":[]}', 'not GeoJSON'],
  ['{"elements":[],"remark":"runtime error: Query timed out"}', 'incomplete'],
])('refuses the file %s', (json, expectedMessage) => {
  expect(() => parseOverpass(json)).toThrow(expectedMessage);
});
