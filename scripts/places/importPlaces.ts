import { readFileSync, writeFileSync } from 'node:fs';

import { PLACE_KINDS, type Place, type PlacesFile } from '@/components/nearby/place';

import { parseCarparks } from './parseCarparks';
import { parseOverpass } from './parseOverpass';
import { InputError, type ParsedRecord } from './record';
import { removeDuplicates } from './removeDuplicates';

const OSM_CREDIT = '© OpenStreetMap contributors, Open Database Licence';

const CREDITS: PlacesFile['credits'] = {
  carpark: 'Housing & Development Board, data.gov.sg, Singapore Open Data Licence 1.0',
  petrol: OSM_CREDIT,
  repair: OSM_CREDIT,
};

interface ImportOptions {
  carparksPath: string;
  osmPaths: string[];
  outputPath: string;
  log: (line: string) => void;
}

/** Replaces the file at `outputPath`. After an InputError that file is unchanged. */
export function importPlaces({ carparksPath, osmPaths, outputPath, log }: ImportOptions): void {
  const acceptedPlaces = [
    ...readPlaces(carparksPath, parseCarparks, log),
    ...osmPaths.flatMap((osmPath) => readPlaces(osmPath, parseOverpass, log)),
  ];
  const places = removeDuplicates(acceptedPlaces);
  const kindCounts = PLACE_KINDS.map((kind) => {
    const placeCount = places.filter((place) => place.kind === kind).length;
    if (placeCount === 0) throw new InputError(`the input has no usable place of kind "${kind}"`);
    return `${placeCount} ${kind}`;
  });
  writeFileSync(outputPath, serializePlaces(places));
  log(`Duplicates dropped: ${acceptedPlaces.length - places.length}`);
  log(`Wrote ${outputPath}: ${kindCounts.join(', ')}`);
}

function readPlaces(
  path: string,
  parse: (text: string) => ParsedRecord[],
  log: ImportOptions['log'],
): Place[] {
  const records = parseFile(path, parse);
  const places = records.flatMap((record) => (record.status === 'accepted' ? [record.place] : []));
  const rejectedRecords = records.filter((record) => record.status === 'rejected');
  const privateCount = records.length - places.length - rejectedRecords.length;

  for (const { location, reason } of rejectedRecords) log(`${path}: ${location}: ${reason}`);
  log(
    `${path}: ${places.length} accepted, ${privateCount} season-only or private, ${rejectedRecords.length} rejected`,
  );
  return places;
}

function parseFile(path: string, parse: (text: string) => ParsedRecord[]): ParsedRecord[] {
  try {
    // Unlike readFileSync's decoder, TextDecoder removes a byte order mark.
    return parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${path}: ${error.message}`) : error;
  }
}

/** Writes one place a line, so that the diff between two imports is readable. */
function serializePlaces(places: Place[]): string {
  const lines = places.map((place) => `    ${JSON.stringify(place)}`).join(',\n');
  return `{\n  "credits": ${JSON.stringify(CREDITS)},\n  "places": [\n${lines}\n  ]\n}\n`;
}
