import { useNow } from '@/hooks/useClock';
import type { OpeningHours } from '@/services/api/generated';

import { SlotPicker } from './SlotPicker';
import { listSlotDays } from './timeSlots';

interface DropOffPickerProps {
  openingHours: OpeningHours[];
  /** The quote's earliest drop-off day. */
  earliestDate: string | null;
  /** An instant, or null for "Arrange in chat". */
  value: string | null;
  onChange: (dropOffAt: string | null) => void;
  error?: string;
}

export function DropOffPicker({ openingHours, earliestDate, ...pickerProps }: DropOffPickerProps) {
  const now = useNow();
  return (
    <SlotPicker
      {...pickerProps}
      label="Drop-off time"
      hint="Either of you can change it until work starts."
      noTimeLabel="Arrange in chat"
      days={listSlotDays({ openingHours, earliestDate, after: now })}
    />
  );
}
