import Papa from 'papaparse';
import proj4 from 'proj4';

import { formatHdbAddress, normalizeText } from './formatName';
import {
  acceptIfInSingapore,
  InputError,
  rejectRecord,
  type ParsedRecord,
  type RecordResult,
} from './record';

const REQUIRED_COLUMNS = ['car_park_no', 'address', 'x_coord', 'y_coord', 'short_term_parking'];
const DELIMITERS = [',', ';', '\t', '|'];

// EPSG:3414
const svy21 = proj4(
  '+proj=tmerc +lat_0=1.36666666666667 +lon_0=103.833333333333 +k=1 +x_0=28001.642 +y_0=38744.572 +ellps=WGS84 +units=m',
);

// Every SVY21 coordinate in Singapore has four or five integer digits. That makes each locale's
// thousands and decimal separators unambiguous.
const COORDINATE_PATTERN = /^(\d{1,2})[.,' ]?(\d{3})(?:[.,](\d+))?$/;

type GetCell = (column: string) => string;

/** Parses HDB's carpark information CSV. Rows are numbered as in a spreadsheet. */
export function parseCarparks(csv: string): ParsedRecord[] {
  // Papa Parse supports one kind of line end in a file.
  const { rows, headerIndex } = parseTable(csv.replace(/\r\n?/g, '\n'));
  const columns = toColumnNames(rows[headerIndex] ?? []);

  return rows.flatMap((cells, index) => {
    if (index <= headerIndex || isBlank(cells) || isHeader(cells)) return [];
    const getCell: GetCell = (column) => normalizeText(cells[columns.indexOf(column)] ?? '');
    const result = isBlank(cells.slice(columns.length))
      ? convertRow(getCell)
      : rejectRecord(`it has ${cells.length} cells, but the header has ${columns.length}`);
    return [{ location: `row ${index + 1}`, ...result }];
  });
}

/** Selects the delimiter by the header, because title rows and decimal commas mislead a guess. */
function parseTable(csv: string) {
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(csv, { delimiter });
    const headerIndex = rows.findIndex(isHeader);
    if (headerIndex === -1) continue;
    // An unclosed quote consumes the rows after it, so no later row can be trusted.
    const [error] = errors;
    if (error) throw new InputError(`row ${(error.row ?? 0) + 1}: ${error.message}`);
    return { rows, headerIndex };
  }
  throw new InputError(
    `no header row has the columns ${REQUIRED_COLUMNS.join(', ')}. Expected HDB's carpark file, saved as "CSV UTF-8"`,
  );
}

function toColumnNames(cells: string[]): string[] {
  return cells.map((cell) => normalizeText(cell).toLowerCase().replaceAll(' ', '_'));
}

function isHeader(cells: string[]): boolean {
  const columns = toColumnNames(cells);
  return REQUIRED_COLUMNS.every((column) => columns.includes(column));
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function convertRow(getCell: GetCell): RecordResult {
  const emptyColumn = REQUIRED_COLUMNS.find((column) => getCell(column) === '');
  if (emptyColumn) return rejectRecord(`${emptyColumn} is empty`);
  if (getCell('short_term_parking').toUpperCase() === 'NO') return { status: 'private' };

  const easting = parseCoordinate(getCell('x_coord'));
  const northing = parseCoordinate(getCell('y_coord'));
  if (easting === null || northing === null) {
    const column = easting === null ? 'x_coord' : 'y_coord';
    return rejectRecord(`${column} "${getCell(column)}" is not an SVY21 coordinate in metres`);
  }
  const { x: lng, y: lat } = svy21.inverse({ x: easting, y: northing });
  return acceptIfInSingapore({
    id: `hdb-${getCell('car_park_no').toUpperCase()}`,
    kind: 'carpark',
    name: formatHdbAddress(getCell('address')),
    lat,
    lng,
    detail: formatDetail(getCell('car_park_type'), getCell('short_term_parking')),
  });
}

function parseCoordinate(text: string): number | null {
  const match = COORDINATE_PATTERN.exec(text);
  return match ? Number(`${match[1]}${match[2]}.${match[3] ?? 0}`) : null;
}

/** Gives "Multi-storey · Visitors 7 am to 7 pm"; the hours are omitted for "WHOLE DAY". */
function formatDetail(carparkType: string, shortTermParking: string): string | undefined {
  const type = carparkType.toLowerCase().replace(' car park', '');
  const hours = shortTermParking.toLowerCase();
  const parts = [
    type.charAt(0).toUpperCase() + type.slice(1),
    hours === 'whole day' ? '' : `Visitors ${hours.replace(/[ap]m/g, ' $&').replace('-', ' to ')}`,
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}
