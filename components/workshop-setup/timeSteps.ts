import { HALF_HOURS } from '@/utils/date';
import { ALL_DAY_PERIOD, type OpeningPeriod } from '@/utils/openingHours';

const TIME_STEPS = [...HALF_HOURS, ALL_DAY_PERIOD.closesAt];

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
