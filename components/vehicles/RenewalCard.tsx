import { router } from 'expo-router';

import { Button, Card, Divider, EqualRow, PlateChip, Row, StatusPill, Text } from '@/design-system';
import { formatDate } from '@/utils/date';

import { type DueExpiry, getExpiryStatus } from './expiry';
import { RenewButton } from './RenewButton';

interface RenewalCardProps {
  expiry: DueExpiry;
  onRenewed?: () => void;
  onNavigate: () => void;
}

export function RenewalCard({ expiry, onRenewed, onNavigate }: RenewalCardProps) {
  const { vehicle, kind, date } = expiry;

  function openVehicleForm() {
    onNavigate();
    router.push(`/vehicles/${vehicle.id}/edit`);
  }

  return (
    <Card accessibilityLabel={`${kind.label} of ${vehicle.plate}`}>
      <Row wrap justify="space-between">
        <PlateChip plate={vehicle.plate} />
        <StatusPill {...getExpiryStatus(expiry)} />
      </Row>
      <Row wrap justify="space-between">
        <Text variant="cardTitle">{kind.label}</Text>
        <Text variant="caption" color="secondary">
          {expiry.dayCount < 0 ? 'Ended' : 'Ends'} {formatDate(date)}
        </Text>
      </Row>
      <Divider />
      <Text variant="captionStrong">Renewed?</Text>
      <EqualRow>
        <RenewButton expiry={expiry} monthCount={6} onRenewed={onRenewed} />
        <RenewButton expiry={expiry} monthCount={12} onRenewed={onRenewed} />
      </EqualRow>
      <Button
        isCompact
        variant="text"
        icon="calendar-outline"
        label="Choose another date"
        onPress={openVehicleForm}
      />
    </Card>
  );
}
