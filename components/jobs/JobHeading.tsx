import { Column, PlateChip, Row, Text } from '@/design-system';
import type { Job } from '@/services/api/generated';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

/** The vehicle and category, above a page title. */
export function JobHeading({ job, title }: { job: Job; title: string }) {
  return (
    <Column gap="sm">
      <Row>
        {job.vehicle.plate ? <PlateChip plate={job.vehicle.plate} /> : null}
        <Text fill variant="caption" color="secondary">
          {joinParts(formatVehicleName(job.vehicle), job.categoryName)}
        </Text>
      </Row>
      <Text variant="title" role="heading" aria-live="polite" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Column>
  );
}
