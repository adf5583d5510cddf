import type { OpeningHours } from '@/services/api/generated';

import { formatTimeOfDay, getWeekday, toDate, toTimeOfDay } from './date';

// A weekday is 1 for Monday to 7 for Sunday. Times are HH:MM in Singapore.

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export type OpeningPeriod = Omit<OpeningHours, 'weekday'>;

export const ALL_DAY_PERIOD: OpeningPeriod = { opensAt: '00:00', closesAt: '23:59' };

/** Consecutive weekdays with the same hours. `period` is undefined when they are closed. */
export interface OpeningGroup {
  weekdays: number[];
  period: OpeningPeriod | undefined;
}

export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** Formats consecutive weekdays as "Sat", "Sat and Sun", "Mon to Fri" or "Every day". */
export function formatWeekdayRange(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Every day';
  const names = weekdays.map(formatWeekday);
  return names.length <= 2 ? names.join(' and ') : `${names[0]} to ${names.at(-1)}`;
}

export function isAllDay(period: OpeningPeriod): boolean {
  return period.opensAt === ALL_DAY_PERIOD.opensAt && period.closesAt === ALL_DAY_PERIOD.closesAt;
}

/** Formats "9:00 am to 6:00 pm", "24 hours" or "Closed". */
export function formatOpeningPeriod(period: OpeningPeriod | undefined): string {
  if (!period) return 'Closed';
  if (isAllDay(period)) return '24 hours';
  return `${formatTimeOfDay(period.opensAt)} to ${formatTimeOfDay(period.closesAt)}`;
}

/** Returns the hours of `weekday`, or undefined when it is closed. */
function findOpeningPeriod(
  openingHours: OpeningHours[],
  weekday: number,
): OpeningPeriod | undefined {
  const day = openingHours.find((entry) => entry.weekday === weekday);
  return day && { opensAt: day.opensAt, closesAt: day.closesAt };
}

export function groupOpeningHours(openingHours: OpeningHours[]): OpeningGroup[] {
  const groups: OpeningGroup[] = [];
  for (const weekday of WEEKDAYS) {
    const period = findOpeningPeriod(openingHours, weekday);
    const lastGroup = groups.at(-1);
    if (lastGroup && formatOpeningPeriod(lastGroup.period) === formatOpeningPeriod(period)) {
      lastGroup.weekdays.push(weekday);
    } else {
      groups.push({ weekdays: [weekday], period });
    }
  }
  return groups;
}

/** Returns `openingHours` with `weekdays` set to `period`, or closed when it is undefined. */
export function setOpeningPeriod(
  openingHours: OpeningHours[],
  { weekdays, period }: OpeningGroup,
): OpeningHours[] {
  return WEEKDAYS.flatMap((weekday) => {
    const nextPeriod = weekdays.includes(weekday)
      ? period
      : findOpeningPeriod(openingHours, weekday);
    return nextPeriod ? [{ weekday, ...nextPeriod }] : [];
  });
}

/** Says whether a workshop is open at `now` and until when. It is null when no hours are stated. */
export function getOpeningStatus(openingHours: OpeningHours[], now = new Date()) {
  const today = getWeekday(toDate(now));
  const timeOfDay = toTimeOfDay(now);
  const period = findOpeningPeriod(openingHours, today);
  if (period && isAllDay(period)) return { isOpen: true, label: 'Open 24 hours' };
  if (period && timeOfDay >= period.opensAt && timeOfDay < period.closesAt) {
    return { isOpen: true, label: `Open until ${formatTimeOfDay(period.closesAt)}` };
  }
  if (period && timeOfDay < period.opensAt) {
    return { isOpen: false, label: `Opens ${formatTimeOfDay(period.opensAt)}` };
  }
  for (let dayCount = 1; dayCount <= WEEKDAYS.length; dayCount++) {
    const weekday = ((today + dayCount - 1) % WEEKDAYS.length) + 1;
    const nextPeriod = findOpeningPeriod(openingHours, weekday);
    if (nextPeriod) {
      const day = dayCount === 1 ? 'tomorrow' : formatWeekday(weekday);
      return { isOpen: false, label: `Opens ${day}, ${formatTimeOfDay(nextPeriod.opensAt)}` };
    }
  }
  return null;
}
