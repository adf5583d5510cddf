import type { ReactNode } from 'react';

import { Card, Column, IconDisc, Row, spacing, Text } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import type { Job } from '@/services/api/generated';
import { formatDayAndTime } from '@/utils/date';

/** When a job in progress should be ready, with the agreed time and the reason after a delay. */
export function EstimateCard({ job, action }: { job: Job; action?: ReactNode }) {
  const today = useToday();
  const { estimatedReadyAt, revisedReadyAt } = job;
  if (!estimatedReadyAt) return null;
  return (
    <Card gap="md" accessibilityLabel="Estimate" style={{ paddingVertical: spacing.md }}>
      <Row gap="md">
        <IconDisc name="time-outline" tone={revisedReadyAt ? 'warning' : 'neutral'} />
        <Column fill>
          <Text variant="label">{formatDayAndTime(revisedReadyAt ?? estimatedReadyAt, today)}</Text>
          <Text variant="caption" color={revisedReadyAt ? 'warning' : 'secondary'}>
            {revisedReadyAt ? 'Running late: new ready time' : 'Estimated ready time'}
          </Text>
        </Column>
      </Row>
      {revisedReadyAt !== null && (
        <Column>
          <Text>{job.delayReason}</Text>
          <Text variant="caption" color="secondary">
            Agreed time: {formatDayAndTime(estimatedReadyAt, today)}
          </Text>
        </Column>
      )}
      {action}
    </Card>
  );
}
