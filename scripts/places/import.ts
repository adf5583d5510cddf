import { parseArgs } from 'node:util';

import { importPlaces } from './importPlaces';

const USAGE =
  'Usage: npm run places:import -- --carparks HDB.csv --osm OVERPASS.json [--osm ...] [--output PATH]';

function runImport(): void {
  const { values } = parseArgs({
    options: {
      carparks: { type: 'string' },
      osm: { type: 'string', multiple: true },
      output: { type: 'string', default: 'assets/data/places.json' },
    },
  });
  if (!values.carparks || !values.osm) {
    throw new Error(`--carparks and --osm are required.\n${USAGE}`);
  }
  importPlaces({
    carparksPath: values.carparks,
    osmPaths: values.osm,
    outputPath: values.output,
    log: console.log,
  });
}

try {
  runImport();
} catch (error) {
  console.error(`Nothing was written: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
