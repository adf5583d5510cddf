import { QueryContent } from '@/components/common/QueryContent';
import { RepairHeading } from '@/components/common/RepairHeading';
import { JobCard } from '@/components/jobs/JobCard';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { CardsSkeleton, Column, Fact, Row } from '@/design-system';
import { useNow } from '@/hooks/useClock';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import type { RepairRequest } from '@/services/api/generated';
import { useGetJobQuery } from '@/services/api/repairs';
import { formatDate, formatTimeLeft, toDate } from '@/utils/date';

import { getRequestStatus } from '../requestStatus';
import { Description } from './Description';

function getTitle(request: RepairRequest): string {
  if (request.job?.status === 'cancelled') return 'Job cancelled';
  return request.status === 'accepted' ? 'Quote accepted' : getRequestStatus(request).label;
}

export function RequestSummary({ request }: { request: RepairRequest }) {
  const { job } = request;
  const now = useNow();
  const timeLabel =
    request.status === 'open'
      ? formatTimeLeft(request.expiresAt, now)
      : `Posted ${formatDate(toDate(request.createdAt))}`;
  return (
    <Column gap="md">
      <Column gap="sm">
        <RepairHeading repair={request} title={getTitle(request)} />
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
