import { ChipGroup, Column, Field, type FieldProps } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import {
  formatDay,
  formatDayAndTime,
  formatTimeOfDay,
  toDate,
  toInstant,
  toTimeOfDay,
} from '@/utils/date';

import type { SlotDay } from './timeSlots';

const NO_DATE = '';

interface SlotPickerProps extends FieldProps {
  days: SlotDay[];
  /** An instant, or null for no time. */
  value: string | null;
  onChange: (instant: string | null) => void;
  /** Adds a first chip with this label, which chooses null. */
  noTimeLabel?: string;
}

/** A row of days, then a row of the chosen day's times. */
export function SlotPicker({ days, value, onChange, noTimeLabel, ...fieldProps }: SlotPickerProps) {
  const today = useToday();
  const selectedDate = value ? toDate(value) : NO_DATE;
  const selectedTime = value && toTimeOfDay(value);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const dayOptions = days.map(({ date }) => ({ value: date, label: formatDay(date, today) }));

  function selectDate(nextDate: string) {
    const times = days.find(({ date }) => date === nextDate)?.times ?? [];
    const nextTime = times.find((time) => time === selectedTime) ?? times[0];
    onChange(nextTime ? toInstant(nextDate, nextTime) : null);
  }

  return (
    <Field {...fieldProps} counter={value ? formatDayAndTime(value, today) : undefined}>
      <Column gap="sm">
        <ChipGroup
          label="Day"
          options={
            noTimeLabel ? [{ value: NO_DATE, label: noTimeLabel }, ...dayOptions] : dayOptions
          }
          value={selectedDate}
          onChange={selectDate}
        />
        {selectedDay && (
          <ChipGroup
            label="Time"
            options={selectedDay.times.map((time) => ({
              value: time,
              label: formatTimeOfDay(time),
            }))}
            value={selectedTime}
            onChange={(time) => onChange(toInstant(selectedDay.date, time))}
          />
        )}
      </Column>
    </Field>
  );
}
