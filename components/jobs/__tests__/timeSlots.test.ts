import fc from 'fast-check';

import { addDaysToDate, getWeekday, toInstant } from '@/utils/date';

import { listSlotDays } from '../timeSlots';

const MONDAY = '2027-01-11';
const SUNDAY_NIGHT = toInstant('2027-01-10', '22:00');
const MONDAY_HOURS = [{ weekday: 1, opensAt: '09:00', closesAt: '11:00' }];

test('a day runs from opening time in half hours and excludes closing time', () => {
  const [firstDay] = listSlotDays({ openingHours: MONDAY_HOURS, after: SUNDAY_NIGHT });
  expect(firstDay).toEqual({ date: MONDAY, times: ['09:00', '09:30', '10:00', '10:30'] });
});

test('an opening time between half hours is the first slot', () => {
  const openingHours = [{ weekday: 1, opensAt: '09:15', closesAt: '10:15' }];
  const [firstDay] = listSlotDays({ openingHours, after: SUNDAY_NIGHT });
  expect(firstDay.times).toEqual(['09:15', '09:30', '10:00']);
});

test('closed days are omitted', () => {
  const days = listSlotDays({ openingHours: MONDAY_HOURS, after: SUNDAY_NIGHT });
  expect(days.map(({ date }) => date)).toEqual([MONDAY, '2027-01-18', '2027-01-25', '2027-02-01']);
});

test('past times of the current day are omitted', () => {
  const [today] = listSlotDays({ openingHours: MONDAY_HOURS, after: toInstant(MONDAY, '09:30') });
  expect(today.times).toEqual(['10:00', '10:30']);
});

test("days start at the quote's earliest date", () => {
  const days = listSlotDays({ openingHours: [], after: SUNDAY_NIGHT, earliestDate: '2027-03-15' });
  expect(days[0].date).toBe('2027-03-15');
});

test('the current day is the Singapore date after midnight', () => {
  const days = listSlotDays({ openingHours: [], after: '2027-01-10T16:30:00Z' });
  expect(days[0].date).toBe(MONDAY);
});

test("every slot satisfies the server's drop-off rules", () => {
  const timeOfDay = fc
    .integer({ min: 0, max: 24 * 60 - 1 })
    .map((minuteCount) => new Date(minuteCount * 60_000).toISOString().slice(11, 16));
  const openingDay = fc
    .tuple(
      fc.integer({ min: 1, max: 7 }),
      fc.uniqueArray(timeOfDay, { minLength: 2, maxLength: 2 }),
    )
    .map(([weekday, times]) => ({ weekday, opensAt: times.sort()[0], closesAt: times[1] }));
  const rules = fc.record({
    openingHours: fc.uniqueArray(openingDay, { selector: (day) => day.weekday, minLength: 1 }),
    after: fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2027-02-01'),
      noInvalidDate: true,
    }),
    earliestDate: fc.integer({ min: -20, max: 180 }).map((count) => addDaysToDate(MONDAY, count)),
  });

  fc.assert(
    fc.property(rules, ({ openingHours, after, earliestDate }) =>
      listSlotDays({ openingHours, after, earliestDate }).every(({ date, times }) => {
        const period = openingHours.find(({ weekday }) => weekday === getWeekday(date));
        return times.every(
          (time) =>
            new Date(toInstant(date, time)) > after &&
            date >= earliestDate &&
            time >= period.opensAt &&
            time < period.closesAt,
        );
      }),
    ),
    { seed: 1, numRuns: 50 },
  );
});
