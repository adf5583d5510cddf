import { getWarrantyMark, groupByYear } from '../records';
import { buildRecord } from './fixtures';

test('records are grouped by year, latest first', () => {
  const records = ['2027-01-01', '2026-12-31', '2026-03-02'].map((date) => buildRecord({ date }));

  expect(groupByYear(records)).toEqual([
    { id: '2027', records: records.slice(0, 1) },
    { id: '2026', records: records.slice(1) },
  ]);
});

test.each([
  ['2027-07-09', 'Warranty to 9 Jul 2027'],
  ['2027-07-10', 'Warranty ended 9 Jul 2027'],
])('on %s the mark is %j', (today, expectedLabel) => {
  expect(getWarrantyMark('2027-07-09', today).label).toBe(expectedLabel);
});
