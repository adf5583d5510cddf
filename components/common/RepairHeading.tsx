import { Column, PlateChip, Row, Text } from '@/design-system';
import type { Job, RepairRequest } from '@/services/api/generated';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

/** The vehicle and category, above a page title. */
export function RepairHeading({ repair, title }: { repair: Job | RepairRequest; title: string }) {
  return (
    <Column gap="sm">
      <Row>
        {repair.vehicle.plate ? <PlateChip plate={repair.vehicle.plate} /> : null}
        <Text fill variant="caption" color="secondary">
          {joinParts(formatVehicleName(repair.vehicle), repair.categoryName)}
        </Text>
      </Row>
      <Text variant="title" role="heading" aria-live="polite" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Column>
  );
}
