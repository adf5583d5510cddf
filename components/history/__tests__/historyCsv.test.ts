import fc from 'fast-check';
import Papa from 'papaparse';

import { buildHistoryCsv } from '../historyCsv';
import { buildHistory, buildRecord } from './fixtures';

function exportRows(records, includesPrices = true) {
  const csv = buildHistoryCsv(buildHistory(records, includesPrices));
  return Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data;
}

test('a record is one row of plain values', () => {
  expect(exportRows([buildRecord({ jobId: 'job-1', warrantyUntil: '2027-02-14' })])).toEqual([
    {
      Plate: 'SGX1234A',
      Date: '2026-08-14',
      'Work done': 'Four tyres',
      Workshop: 'Eastside Auto',
      'Mileage (km)': '76020',
      'Price (SGD)': '1250.50',
      'Warranty until': '2027-02-14',
      Source: 'Recorded by workshop',
    },
  ]);
});

test('a manual entry is marked as added by the owner', () => {
  expect(exportRows([buildRecord()])).toMatchObject([{ Source: 'Added by owner' }]);
});

test('prices can be left out', () => {
  expect(buildHistoryCsv(buildHistory([buildRecord()], false))).not.toMatch(/Price|1250/);
});

test('the file starts with a byte order mark', () => {
  expect(buildHistoryCsv(buildHistory([]))).toMatch(/^\ufeff/);
});

test('quotes, a line break and Chinese text are read back unchanged', () => {
  const workDone = 'Pads, "front"\n换油';

  expect(exportRows([buildRecord({ workDone })])).toMatchObject([{ 'Work done': workDone }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '＝1+1'])(
  '%j is marked as text',
  (text) => {
    expect(exportRows([buildRecord({ workDone: text, workshopName: text })])).toMatchObject([
      { 'Work done': `'${text}`, Workshop: `'${text}` },
    ]);
  },
);

test('any text stays inside its own cell', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', '"', ',', ';', '\n', '\r', '=', '油') });
  fc.assert(
    fc.property(texts, (text) => {
      const workDone = `Oil${text}`;
      expect(exportRows([buildRecord({ workDone })])).toMatchObject([
        { 'Work done': workDone, Workshop: 'Eastside Auto' },
      ]);
    }),
    { seed: 1 },
  );
});
