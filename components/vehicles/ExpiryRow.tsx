import { Column, Row, StatusPill, Text } from '@/design-system';
import type { Vehicle } from '@/services/api/generated';
import { formatDate } from '@/utils/date';
import { joinParts } from '@/utils/text';

import { type ExpiryKind, getDueExpiry, getExpiryStatus } from './expiry';

interface ExpiryRowProps {
  vehicle: Vehicle;
  kind: ExpiryKind;
  today: string;
}

export function ExpiryRow({ vehicle, kind, today }: ExpiryRowProps) {
  const date = vehicle[kind.dateField];
  const dueExpiry = getDueExpiry(vehicle, kind, today);
  return (
    <Row wrap justify="space-between">
      <Column>
        <Text variant="caption" color="secondary">
          {joinParts(kind.label, date && !vehicle[kind.reminderField] && 'reminder off')}
        </Text>
        <Text variant={date ? 'label' : 'body'} color={date ? 'text' : 'secondary'}>
          {date ? formatDate(date) : 'No expiry date yet'}
        </Text>
      </Column>
      {dueExpiry && <StatusPill {...getExpiryStatus(dueExpiry)} />}
    </Row>
  );
}
