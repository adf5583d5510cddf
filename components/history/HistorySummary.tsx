import { router } from 'expo-router';

import { ExpiryBanner } from '@/components/vehicles/ExpiryBanner';
import { Column, IconButton, PlateChip, Row, StatTile, Text } from '@/design-system';
import type { ServiceRecordPage, Vehicle } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';
import { formatYearAndMileage, formatVehicleName } from '@/utils/vehicle';

import { formatLastService } from './records';

/** A longer name is set smaller, so that it does not fill the screen. */
const MAX_TITLE_LENGTH = 24;

interface HistorySummaryProps {
  vehicle: Vehicle;
  firstPage: ServiceRecordPage | undefined;
  today: string;
}

export function HistorySummary({ vehicle, firstPage, today }: HistorySummaryProps) {
  const name = formatVehicleName(vehicle, 'Your vehicle');
  const details = formatYearAndMileage(vehicle);
  const latestRecord = firstPage?.items[0];
  return (
    <Column gap="md">
      <Column gap="xs">
        <Row justify="space-between">
          <PlateChip plate={vehicle.plate} />
          <IconButton
            icon="create-outline"
            label="Edit vehicle"
            onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
          />
        </Row>
        <Text variant={name.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'} role="heading">
          {name}
        </Text>
        {details ? <Text color="secondary">{details}</Text> : null}
      </Column>
      <ExpiryBanner vehicleId={vehicle.id} />
      {latestRecord && (
        <Row gap="md" align="stretch">
          <StatTile
            isCompact
            label="Spent in 12 months"
            value={formatPrice(firstPage.yearSpendCents)}
          />
          <StatTile
            isCompact
            label="Last service"
            value={formatLastService(latestRecord.date, today)}
          />
        </Row>
      )}
    </Column>
  );
}
