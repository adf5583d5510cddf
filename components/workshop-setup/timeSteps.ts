import { ALL_DAY_PERIOD, type OpeningPeriod } from '@/utils/openingHours';

/** Every half hour as HH:MM, then the end of the day. */
const TIME_STEPS = [
  ...Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0')).flatMap((hour) => [
    `${hour}:00`,
    `${hour}:30`,
  ]),
  ALL_DAY_PERIOD.closesAt,
];

/** Moves one end of `period` to the next time step, unless it would leave the day or reach the other end. */
export function stepPeriod(
  period: OpeningPeriod,
  end: keyof OpeningPeriod,
  direction: 'earlier' | 'later',
): OpeningPeriod {
  const nextTime =
    direction === 'later'
      ? TIME_STEPS.find((time) => time > period[end])
      : TIME_STEPS.findLast((time) => time < period[end]);
  const nextPeriod = { ...period, [end]: nextTime ?? period[end] };
  return nextPeriod.opensAt < nextPeriod.closesAt ? nextPeriod : period;
}
