import {
  addMonthsToDate,
  formatDate,
  formatDay,
  formatDayAndTime,
  formatTime,
  formatTimeLeft,
  formatTimeOrDay,
  fromLocalDate,
  toDate,
  toInstant,
} from '../date';

// The Jest configuration sets the zone to New York, so any use of the phone's zone shows here.

test('an instant after midnight in Singapore belongs to the next day', () => {
  expect(toDate('2027-03-14T16:30:00Z')).toBe('2027-03-15');
});

test('a picked date reads the same in another zone', () => {
  expect(formatDate(fromLocalDate(new Date(2027, 2, 15, 23, 30)))).toBe('15 Mar 2027');
});

test('adding 12 months to a leap day stops at the end of February', () => {
  expect(addMonthsToDate('2028-02-29', 12)).toBe('2029-02-28');
});

test.each([
  ['00:05', '12:05\u00a0am'],
  ['10:05', '10:05\u00a0am'],
  ['12:00', '12:00\u00a0pm'],
  ['23:59', '11:59\u00a0pm'],
])('formats %p in Singapore as %p', (timeOfDay, expectedText) => {
  expect(formatTime(toInstant('2027-03-14', timeOfDay))).toBe(expectedText);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-16', 'Sat 16 Jan'],
  ['2026-12-01', '1 Dec 2026'],
])('formats the day %p as %p', (date, expectedText) => {
  expect(formatDay(date, '2027-01-10')).toBe(expectedText);
});

test.each([
  ['2027-01-16T23:59:00Z', '7 days left'],
  ['2027-01-10T01:30:00Z', '1 hour left'],
  ['2027-01-10T00:30:00Z', 'Under an hour left'],
])('formats the time until %p as %p', (instant, expectedText) => {
  expect(formatTimeLeft(instant, new Date('2027-01-10T00:00:00Z'))).toBe(expectedText);
});

test.each([
  ['2027-03-14', 'Tomorrow, 12:30\u00a0am'],
  ['2027-03-15', 'Today, 12:30\u00a0am'],
])('on %s, 12:30 am of 15 March reads as %p', (today, expectedText) => {
  expect(formatDayAndTime('2027-03-14T16:30:00Z', today)).toBe(expectedText);
});

test.each([
  ['2027-03-15', '12:30\u00a0am'],
  ['2027-03-16', 'Yesterday'],
])('on %s, a list row from 15 March shows %p', (today, expectedText) => {
  expect(formatTimeOrDay('2027-03-14T16:30:00Z', today)).toBe(expectedText);
});
