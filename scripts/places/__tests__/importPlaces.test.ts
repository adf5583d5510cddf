import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { importPlaces } from '../importPlaces';
import { buildCarparkCsv, buildNode, buildOverpassJson, CARPARK_ROW } from './samples';

const OSM_JSON = buildOverpassJson(
  buildNode({ amenity: 'fuel', name: 'Sample Station' }, 1),
  buildNode({ shop: 'car_repair', name: 'Sample Motor' }, 2),
);

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'places-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writeInput(fileName: string, content: string): string {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  return path;
}

function createOptions(csv: string, osmJson = OSM_JSON) {
  return {
    carparksPath: writeInput('carparks.csv', csv),
    osmPaths: [writeInput('osm.json', osmJson)],
    outputPath: writeInput('places.json', 'previous content'),
    log: jest.fn(),
  };
}

test('writes the places of both files with their credits', () => {
  const options = createOptions(`\uFEFF${buildCarparkCsv(CARPARK_ROW)}`, `\uFEFF${OSM_JSON}`);

  importPlaces(options);

  expect(JSON.parse(readFileSync(options.outputPath, 'utf8'))).toMatchObject({
    credits: { petrol: expect.stringContaining('OpenStreetMap') },
    places: [{ kind: 'carpark' }, { kind: 'petrol' }, { kind: 'repair' }],
  });
});

test('reports a rejected row with its file and number', () => {
  const options = createOptions(buildCarparkCsv(CARPARK_ROW, 'T2,,17869,35038,,WHOLE DAY'));

  importPlaces(options);

  expect(options.log).toHaveBeenCalledWith(`${options.carparksPath}: row 3: address is empty`);
});

test('leaves the output unchanged when a kind would be empty', () => {
  const options = createOptions(buildCarparkCsv(CARPARK_ROW), buildOverpassJson());

  expect(() => importPlaces(options)).toThrow('no usable place of kind "petrol"');
  expect(readFileSync(options.outputPath, 'utf8')).toBe('previous content');
});
