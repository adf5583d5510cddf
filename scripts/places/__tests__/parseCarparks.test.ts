import fc from 'fast-check';

import { parseCarparks } from '../parseCarparks';
import { buildCarparkCsv, CARPARK_HEADER, CARPARK_ROW } from './samples';

const EXPECTED_PLACE = {
  id: 'hdb-T1',
  kind: 'carpark',
  name: 'Blk 12A Sample Road',
  lat: 1.33315,
  lng: 103.74229,
  detail: 'Multi-storey',
};

const parseRow = (row: string) => parseCarparks(buildCarparkCsv(row))[0];

test('converts a published row', () => {
  expect(parseRow(CARPARK_ROW)).toEqual({
    location: 'row 2',
    status: 'accepted',
    place: EXPECTED_PLACE,
  });
});

test("matches the Land Authority's conversion in the east of the island", () => {
  expect(parseRow('T2,A,45201.320,37729.193,,WHOLE DAY')).toMatchObject({
    place: { lat: 1.35748, lng: 103.98788 },
  });
});

test('drops a season-only carpark', () => {
  expect(parseRow(CARPARK_ROW.replace('WHOLE DAY', 'NO'))?.status).toBe('private');
});

test('states limited visitor hours', () => {
  expect(parseRow(CARPARK_ROW.replace('WHOLE DAY', '7AM-10.30PM'))).toMatchObject({
    place: { detail: 'Multi-storey · Visitors 7 am to 10.30 pm' },
  });
});

test.each([
  ['"BLK 1,2 ,3  LOR 4 SAMPLE"', 'Blk 1, 2, 3 Lorong 4 Sample'],
  ["BLOCK 5A TO 5C KING'S AVE MSCP", "Blk 5A to 5C King's Avenue MSCP"],
  ['BLK 7/8 MACPHERSON LANE/WALK', 'Blk 7/8 MacPherson Lane/Walk'],
  ['BLK 48 48 SAMPLE LANE', 'Blk 48 Sample Lane'],
  ['- SAMPLE AVENUE 2/6', 'Sample Avenue 2/6'],
])('gives address %s a readable name', (address, expectedName) => {
  expect(parseRow(CARPARK_ROW.replace('BLK 12A SAMPLE RD', address))).toMatchObject({
    place: { name: expectedName },
  });
});

const csv = buildCarparkCsv(CARPARK_ROW);

test.each([
  ['CRLF line ends', `${csv}\n`.replaceAll('\n', '\r\n')],
  ['semicolons and decimal commas', csv.replaceAll(',', ';').replaceAll('.', ',')],
  ['mixed line ends', `${CARPARK_HEADER}\r\n${CARPARK_ROW}\n,,,,,\r\n`],
  ['tabs', csv.replaceAll(',', '\t')],
  ['thousands separators', csv.replace('17869.081', '"17,869.081"')],
  ['European separators', csv.replace('17869.081', '"17.869,081"')],
  ['a title and blank rows', `HDB carparks,,\n\n${csv}\n,,,,,\n`],
  ['capitalized headers', csv.replace('car_park_no', ' Car Park No')],
  ['a repeated header', `${csv}\n${CARPARK_HEADER}`],
  ['an added first column', csv.replace(/^/gm, 'note,')],
])('gives the same place after a spreadsheet saved it with %s', (_name, savedCsv) => {
  expect(parseCarparks(savedCsv)).toMatchObject([{ place: EXPECTED_PLACE }]);
});

test.each([
  ['T2,,17869,35038,,WHOLE DAY', 'address is empty'],
  ['T2,A,17869,35038', 'short_term_parking is empty'],
  ['T2,A,103.74,1.33,,WHOLE DAY', 'x_coord "103.74" is not an SVY21 coordinate in metres'],
  ['T2,A,17869,3.50E+04,,WHOLE DAY', 'y_coord "3.50E+04" is not an SVY21 coordinate in metres'],
  ['T2,A,17869,95038,,WHOLE DAY', expect.stringContaining('is outside Singapore')],
  ['T2,BLK 1,2 A,17869,35038,,WHOLE DAY', 'it has 7 cells, but the header has 6'],
])('rejects %s by its spreadsheet row number', (row, reason) => {
  const records = parseCarparks(buildCarparkCsv(CARPARK_ROW, '', row));

  expect(records[1]).toEqual({ location: 'row 4', status: 'rejected', reason });
});

test('refuses a file without the required columns', () => {
  expect(() => parseCarparks('name,lat,lng\nA,1.3,103.8')).toThrow('car_park_no, address');
});

test('refuses a file with an unclosed quote', () => {
  expect(() => parseCarparks(buildCarparkCsv(CARPARK_ROW, 'T2,"A', CARPARK_ROW))).toThrow('row 3');
});

test('reads a coordinate the same in every locale', () => {
  const parseEasting = (text: string) => parseRow(`T1,A,"${text}",35038,,WHOLE DAY`);
  const locales = fc.constantFrom('en-SG', 'de-DE', 'fr-FR', 'de-CH');

  fc.assert(
    fc.property(fc.integer({ min: 2_000_000, max: 50_000_000 }), locales, (millimetres, locale) => {
      const metres = millimetres / 1000;
      const record = parseEasting(metres.toLocaleString(locale));

      expect(record?.status).toBe('accepted');
      expect(record).toEqual(parseEasting(String(metres)));
    }),
    { seed: 3414 },
  );
});
