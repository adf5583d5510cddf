import fc from 'fast-check';

import {
  ALL_DAY_PERIOD,
  formatOpeningPeriod,
  formatWeekdayRange,
  getOpeningStatus,
  groupOpeningHours,
  setOpeningPeriod,
  WEEKDAYS,
} from '../openingHours';

const FULL_DAY = { opensAt: '09:00', closesAt: '18:00' };
const HALF_DAY = { opensAt: '09:00', closesAt: '13:00' };
const WEEK = [
  ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...FULL_DAY })),
  { weekday: 6, ...HALF_DAY },
];

test('consecutive days with the same hours share a line', () => {
  const lines = groupOpeningHours(WEEK).map(
    ({ weekdays, period }) => `${formatWeekdayRange(weekdays)}: ${formatOpeningPeriod(period)}`,
  );

  expect(lines).toEqual([
    'Mon to Fri: 9:00\u00a0am to 6:00\u00a0pm',
    'Sat: 9:00\u00a0am to 1:00\u00a0pm',
    'Sun: Closed',
  ]);
});

test.each([
  ['2027-01-11T08:59:00+08:00', false, 'Opens 9:00\u00a0am'],
  ['2027-01-11T09:00:00+08:00', true, 'Open until 6:00\u00a0pm'],
  ['2027-01-11T18:00:00+08:00', false, 'Opens tomorrow, 9:00\u00a0am'],
  ['2027-01-16T14:00:00+08:00', false, 'Opens Mon, 9:00\u00a0am'],
  ['2027-01-10T20:30:00-05:00', true, 'Open until 6:00\u00a0pm'],
])('the status at %s follows Singapore time', (instant, isOpen, label) => {
  expect(getOpeningStatus(WEEK, new Date(instant))).toEqual({ isOpen, label });
});

test('a 24-hour day is open in its last minute', () => {
  const status = getOpeningStatus(
    [{ weekday: 1, ...ALL_DAY_PERIOD }],
    new Date('2027-01-11T23:59:30+08:00'),
  );

  expect(status).toEqual({ isOpen: true, label: 'Open 24 hours' });
});

test('unstated hours have no status', () => {
  expect(getOpeningStatus([])).toBeNull();
});

test('applying the groups of any week rebuilds that week', () => {
  const edit = fc.record({
    weekdays: fc.subarray(WEEKDAYS),
    period: fc.constantFrom(FULL_DAY, HALF_DAY, ALL_DAY_PERIOD, undefined),
  });
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const week = edits.reduce(setOpeningPeriod, []);

      expect(groupOpeningHours(week).reduce(setOpeningPeriod, WEEK)).toEqual(week);
    }),
    { seed: 1 },
  );
});
