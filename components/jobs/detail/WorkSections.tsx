import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Card, Fact, Section, Text } from '@/design-system';
import type { Job } from '@/services/api/generated';
import { joinParts } from '@/utils/text';
import { formatMileage, formatVehicleName } from '@/utils/vehicle';

/** What was done and what was asked for. */
export function WorkSections({ job }: { job: Job }) {
  const { vehicle } = job;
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
    </>
  );
}
