import { PlateChip, Row, StatusPill, Text } from '@/design-system';
import type { ImportedVehicle } from '@/services/api/generated';
import { countDaysUntil, formatDate } from '@/utils/date';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

import { ChoiceCard } from './ChoiceCard';

interface ImportedVehicleCardProps {
  vehicle: ImportedVehicle;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function formatRoadTax(expiry: string): string {
  return `Road tax ${countDaysUntil(expiry) < 0 ? 'expired' : 'until'} ${formatDate(expiry)}`;
}

export function ImportedVehicleCard({ vehicle, ...choiceProps }: ImportedVehicleCardProps) {
  const name = formatVehicleName(vehicle);
  const details = joinParts(
    vehicle.year,
    vehicle.roadTaxExpiry && formatRoadTax(vehicle.roadTaxExpiry),
  );
  const note = vehicle.isExisting && 'Will be updated';

  return (
    <ChoiceCard {...choiceProps} label={joinParts(vehicle.plate, name, details, note)}>
      <Row wrap>
        <PlateChip plate={vehicle.plate} />
        {note && <StatusPill label={note} tone="neutral" />}
      </Row>
      <Text variant="cardTitle">{name}</Text>
      {details ? (
        <Text variant="caption" color="secondary">
          {details}
        </Text>
      ) : null}
    </ChoiceCard>
  );
}
