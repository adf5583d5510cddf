import { addDaysToDate, getToday } from '@/utils/date';

import { recordSchema, toRecordFormValues } from '../recordSchema';
import { buildRecord } from './fixtures';

test.each([125_050, 0, null])('an unedited price of %s cents is saved unchanged', (priceCents) => {
  const values = toRecordFormValues(buildRecord({ priceCents }));

  expect(recordSchema.parse(values).priceCents).toBe(priceCents);
});

test('a future service date is a field error', () => {
  const values = toRecordFormValues(buildRecord({ date: addDaysToDate(getToday(), 1) }));

  expect(recordSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['date'] }]);
});

test('a new entry needs only the work done', () => {
  expect(recordSchema.safeParse(toRecordFormValues()).error?.issues).toMatchObject([
    { path: ['workDone'] },
  ]);
});
