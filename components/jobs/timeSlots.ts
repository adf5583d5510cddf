import type { OpeningHours } from '@/services/api/generated';
import { addDaysToDate, getWeekday, HALF_HOURS, toDate, toTimeOfDay } from '@/utils/date';

const OFFERED_DAY_COUNT = 28;

/** The server takes any time for a workshop with no stated hours; the app offers daytime. */
const DEFAULT_PERIOD = { opensAt: '08:00', closesAt: '20:00' };

export interface SlotDay {
  date: string;
  /** Times of day as HH:MM, earliest first. Never empty. */
  times: string[];
}

interface SlotRules {
  openingHours: OpeningHours[];
  /** Every slot is later than this instant. */
  after: string | Date;
  earliestDate?: string | null;
}

function listOpenTimes(openingHours: OpeningHours[], date: string): string[] {
  const period =
    openingHours.length === 0
      ? DEFAULT_PERIOD
      : openingHours.find(({ weekday }) => weekday === getWeekday(date));
  if (!period) return [];
  const laterTimes = HALF_HOURS.filter((time) => time > period.opensAt && time < period.closesAt);
  return [period.opensAt, ...laterTimes];
}

/** Returns four weeks of slots: each day's opening time, then every half hour before it closes. */
export function listSlotDays({ openingHours, after, earliestDate }: SlotRules): SlotDay[] {
  const afterDate = toDate(after);
  const afterTime = toTimeOfDay(after);
  const firstDate = earliestDate && earliestDate > afterDate ? earliestDate : afterDate;
  return Array.from({ length: OFFERED_DAY_COUNT }, (_, index) => {
    const date = addDaysToDate(firstDate, index);
    const times = listOpenTimes(openingHours, date);
    return { date, times: date === afterDate ? times.filter((time) => time > afterTime) : times };
  }).filter(({ times }) => times.length > 0);
}
