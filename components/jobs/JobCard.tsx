import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Card,
  Column,
  Fact,
  PlateChip,
  ProgressSteps,
  Row,
  ScalePressable,
  spacing,
  SplitRow,
  StatusPill,
  Text,
} from '@/design-system';
import { useNow } from '@/hooks/useClock';
import { useRole } from '@/hooks/useUser';
import type { Job } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

import { getTotalCents, isActive, isAwaitingRating, JOB_STAGES } from './jobState';
import { formatNextTime, getJobPill, getOtherPartyName } from './jobText';

interface JobCardProps {
  job: Job;
  /** A button under the summary. */
  action?: ReactNode;
}

/** A job at a glance, for either role. It opens the job. */
export function JobCard({ job, action }: JobCardProps) {
  const openJob = () => router.push(`/jobs/${job.id}`);
  if (!action) {
    return (
      <Card onPress={openJob}>
        <JobSummary job={job} />
      </Card>
    );
  }
  return (
    <Card gap="lg">
      <ScalePressable onPress={openJob} style={{ gap: spacing.sm }}>
        <JobSummary job={job} />
      </ScalePressable>
      {action}
    </Card>
  );
}

function JobSummary({ job }: { job: Job }) {
  const role = useRole();
  const now = useNow();
  const price = job.status !== 'cancelled' && (
    <Text variant="cardTitle">{formatPrice(getTotalCents(job))}</Text>
  );
  return (
    <>
      <Row wrap justify="space-between">
        {job.vehicle.plate ? <PlateChip plate={job.vehicle.plate} /> : null}
        <StatusPill {...getJobPill(job, role)} />
      </Row>
      <Column>
        <SplitRow trailing={price}>
          <Text variant="cardTitle">
            {joinParts(formatVehicleName(job.vehicle), job.categoryName)}
          </Text>
        </SplitRow>
        <Text variant="caption" color="secondary">
          {joinParts(getOtherPartyName(job, role), formatNextTime(job, now))}
        </Text>
      </Column>
      {isActive(job) && (
        <ProgressSteps
          stepCount={JOB_STAGES.length}
          completedCount={JOB_STAGES.indexOf(job.status) + 1}
        />
      )}
      {role === 'motorist' && isAwaitingRating(job) && (
        <Fact icon="star-outline" label="How did it go? Rate this job" color="brand" />
      )}
    </>
  );
}
