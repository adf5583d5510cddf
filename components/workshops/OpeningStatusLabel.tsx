import { Fact } from '@/design-system';
import { useNow } from '@/hooks/useClock';
import type { OpeningHours } from '@/services/api/generated';
import { getOpeningStatus } from '@/utils/openingHours';

export function OpeningStatusLabel({ openingHours }: { openingHours: OpeningHours[] }) {
  const status = getOpeningStatus(openingHours, useNow());
  if (!status) return null;
  return (
    <Fact
      icon="time-outline"
      label={status.label}
      color={status.isOpen ? 'success' : 'secondary'}
    />
  );
}
