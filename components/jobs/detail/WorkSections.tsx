import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Card, Fact, Row, Section, Text } from '@/design-system';
import type { Job } from '@/services/api/generated';
import { formatCount, joinParts } from '@/utils/text';
import { formatMileage, formatVehicleName } from '@/utils/vehicle';

/** What was done, what was asked for and what was quoted. */
export function WorkSections({ job }: { job: Job }) {
  const { vehicle, warrantyMonths } = job;
  const postedMileage = vehicle.mileageKm !== null && formatMileage(vehicle.mileageKm);
  return (
    <>
      {job.workDone !== null && (
        <Section title="Work done">
          <Card>
            <Text>{job.workDone}</Text>
            {job.mileageKm !== null && (
              <Fact icon="speedometer-outline" label={formatMileage(job.mileageKm)} />
            )}
          </Card>
        </Section>
      )}
      <Section title="The problem">
        <Card>
          {job.description ? <Text>{job.description}</Text> : null}
          <PhotoGrid uris={job.photoUrls} />
          <Fact
            icon="car-outline"
            label={joinParts(formatVehicleName(vehicle), vehicle.year, postedMileage)}
          />
        </Card>
      </Section>
      <Section title="The quote">
        <Card>
          {job.quoteNote ? <Text>{job.quoteNote}</Text> : null}
          <Row wrap gap="lg">
            <Fact icon="time-outline" label={formatCount(job.estHours, 'hour')} />
            {warrantyMonths ? (
              <Fact icon="shield-checkmark-outline" label={`${warrantyMonths}-month warranty`} />
            ) : null}
          </Row>
        </Card>
      </Section>
    </>
  );
}
