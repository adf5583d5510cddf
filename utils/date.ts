import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';

// A "date" is a Singapore calendar date as YYYY-MM-DD. An "instant" is an ISO 8601 timestamp.
// A component passes `today` from `useToday`, so that its text changes at midnight.

const HOUR_MS = 60 * 60 * 1000;
const SINGAPORE_OFFSET_MS = 8 * HOUR_MS;
const DATE_PATTERN = 'yyyy-MM-dd';

/** Every half hour of a day, as HH:MM. */
export const HALF_HOURS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

function toSingaporeTimestamp(instant: string | Date): string {
  return new Date(new Date(instant).getTime() + SINGAPORE_OFFSET_MS).toISOString();
}

/** Returns the Singapore date of `instant`. */
export function toDate(instant: string | Date): string {
  return toSingaporeTimestamp(instant).slice(0, 10);
}

/** Returns the Singapore time of day of `instant`, as HH:MM. */
export function toTimeOfDay(instant: string | Date): string {
  return toSingaporeTimestamp(instant).slice(11, 16);
}

/** Returns the instant of `timeOfDay` (HH:MM) on `date` in Singapore. */
export function toInstant(date: string, timeOfDay: string): string {
  return new Date(`${date}T${timeOfDay}:00+08:00`).toISOString();
}

export function getToday(): string {
  return toDate(new Date());
}

/** Returns the calendar date that `localDate` shows in the phone's own zone, as date pickers give it. */
export function fromLocalDate(localDate: Date): string {
  return format(localDate, DATE_PATTERN);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return fromLocalDate(addDays(parseISO(date), dayCount));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return fromLocalDate(addMonths(parseISO(date), monthCount));
}

/** Returns 0 for today and a negative count for a past date. */
export function countDaysUntil(date: string, today = getToday()): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

/** Formats `date` as "17 Jan 2027", or by a date-fns `pattern`. */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Formats `date` as "Today", "Tomorrow", "Yesterday", "Sat 9 Jan" or, in another year, "9 Jan 2026". */
export function formatDay(date: string, today = getToday()): string {
  const dayCount = countDaysUntil(date, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'EEE d MMM') : formatDate(date);
}

/** Formats HH:MM as "10:05 am", with a no-break space. */
export function formatTimeOfDay(timeOfDay: string): string {
  const hour = Number(timeOfDay.slice(0, 2));
  return `${hour % 12 || 12}${timeOfDay.slice(2)}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

export function formatTime(instant: string): string {
  return formatTimeOfDay(toTimeOfDay(instant));
}

/** Formats `instant` as "Today, 10:05 am". */
export function formatDayAndTime(instant: string, today = getToday()): string {
  return `${formatDay(toDate(instant), today)}, ${formatTime(instant)}`;
}

/** Formats `instant` for a list row: the time if it is today, else the day. */
export function formatTimeOrDay(instant: string, today = getToday()): string {
  const date = toDate(instant);
  return date === today ? formatTime(instant) : formatDay(date, today);
}

/** Formats the time until `instant` as "6 days left", "5 hours left" or "Under an hour left". */
export function formatTimeLeft(instant: string, now = new Date()): string {
  const hourCount = Math.floor((new Date(instant).getTime() - now.getTime()) / HOUR_MS);
  if (hourCount < 1) return 'Under an hour left';
  if (hourCount < 24) return `${formatCount(hourCount, 'hour')} left`;
  return `${formatCount(Math.round(hourCount / 24), 'day')} left`;
}
