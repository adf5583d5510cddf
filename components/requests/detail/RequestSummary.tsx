import { QueryContent } from '@/components/common/QueryContent';
import { JobCard } from '@/components/jobs/JobCard';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { CardsSkeleton, Column, Fact, PlateChip, Row, Text } from '@/design-system';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import type { RepairRequest } from '@/services/api/generated';
import { useGetJobQuery } from '@/services/api/repairs';
import { formatDate, formatTimeLeft, toDate } from '@/utils/date';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

import { getRequestStatus } from '../requestStatus';
import { Description } from './Description';

function getTitle(request: RepairRequest): string {
  if (request.job?.status === 'cancelled') return 'Job cancelled';
  return request.status === 'accepted' ? 'Quote accepted' : getRequestStatus(request).label;
}

export function RequestSummary({ request }: { request: RepairRequest }) {
  const { vehicle, job } = request;
  const timeLabel =
    request.status === 'open'
      ? formatTimeLeft(request.expiresAt)
      : `Posted ${formatDate(toDate(request.createdAt))}`;
  return (
    <Column gap="md">
      <Column gap="sm">
        <Row>
          {vehicle.plate ? <PlateChip plate={vehicle.plate} /> : null}
          <Text fill variant="caption" color="secondary">
            {joinParts(formatVehicleName(vehicle), request.categoryName)}
          </Text>
        </Row>
        <Text variant="title" role="heading" aria-live="polite">
          {getTitle(request)}
        </Text>
        <Description text={request.description} />
        <Row wrap gap="md">
          <Fact icon="location-outline" color="secondary" label={request.areaName} />
          <Fact icon="calendar-outline" color="secondary" label={timeLabel} />
        </Row>
      </Column>
      <PhotoGrid uris={request.photoUrls} />
      {job && <BookedJob id={job.id} />}
    </Column>
  );
}

function BookedJob({ id }: { id: string }) {
  const query = useGetJobQuery({ id }, useLiveQueryOptions());
  return (
    <QueryContent query={query} subject="the job" skeleton={<CardsSkeleton count={1} />}>
      {(job) => <JobCard job={job} />}
    </QueryContent>
  );
}
