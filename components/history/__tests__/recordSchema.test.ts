import { recordSchema, toRecordFormValues } from '../recordSchema';
import { buildRecord } from './fixtures';

// 12:30 am on 15 March in Singapore.
beforeAll(() => jest.useFakeTimers({ now: new Date('2027-03-14T16:30:00Z') }));

test.each([125_050, 0, null])('an unedited price of %s cents is saved unchanged', (priceCents) => {
  const values = toRecordFormValues(buildRecord({ priceCents }));

  expect(recordSchema.parse(values).priceCents).toBe(priceCents);
});

test('a future service date is a field error', () => {
  const values = toRecordFormValues(buildRecord({ date: '2027-03-16' }));

  expect(recordSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['date'] }]);
});

test("a new entry is dated with Singapore's date", () => {
  expect(toRecordFormValues().date).toBe('2027-03-15');
});

test('a new entry needs only the work done', () => {
  expect(recordSchema.safeParse(toRecordFormValues()).error?.issues).toMatchObject([
    { path: ['workDone'] },
  ]);
});
