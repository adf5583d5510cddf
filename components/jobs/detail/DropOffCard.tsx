import { ListRow, RowGroup, Sheet, Text } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRole } from '@/hooks/useUser';
import type { Job } from '@/services/api/generated';
import { formatDayAndTime } from '@/utils/date';

import { DropOffForm } from './DropOffForm';

export function DropOffCard({ job }: { job: Job }) {
  const role = useRole();
  const today = useToday();
  const sheet = useDisclosure();
  const timeLabel = job.dropOffAt ? formatDayAndTime(job.dropOffAt, today) : 'Arrange in chat';
  const actionLabel = job.dropOffAt ? 'Change' : 'Set';
  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={timeLabel}
          subtitle={role === 'motorist' ? `Drop-off at ${job.workshop.address}` : 'Drop-off'}
          trailing={
            <Text variant="captionStrong" color="brand">
              {actionLabel}
            </Text>
          }
          accessibilityLabel={`${actionLabel} drop-off time: ${timeLabel}`}
          onPress={sheet.open}
        />
      </RowGroup>
      <Sheet {...sheet.sheetProps} title={`${actionLabel} the drop-off`}>
        <DropOffForm job={job} onSaved={sheet.close} />
      </Sheet>
    </>
  );
}
