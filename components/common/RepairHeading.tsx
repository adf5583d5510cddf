import { Column, PlateChip, Row, Text } from '@/design-system';
import type { Job, RepairRequest } from '@/services/api/generated';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

/** The vehicle and category, above a page title. */
export function RepairHeading({ repair, title }: { repair: Job | RepairRequest; title: string }) {
  return (
    <Column gap="sm">
      <Row wrap>
        {repair.vehicle.plate ? <PlateChip plate={repair.vehicle.plate} /> : null}
        <Text variant="caption" color="secondary" style={{ flexShrink: 1 }}>
          {joinParts(formatVehicleName(repair.vehicle), repair.categoryName)}
        </Text>
      </Row>
      <Text variant="title" role="heading" aria-live="polite">
        {title}
      </Text>
    </Column>
  );
}
