import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { JOB_STATUSES } from '@/components/common/statuses';
import { ACTIVE_STATUSES, listPendingChangeOrders } from '@/components/jobs/jobState';
import { PENDING_APPROVAL_LABELS } from '@/components/jobs/jobText';
import {
  Card,
  Column,
  Icon,
  PlateChip,
  Row,
  ScalePressable,
  sizes,
  spacing,
  StatusDot,
  Text,
  useIsTextLarge,
} from '@/design-system';
import type { Job, JobStatus } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';
import { formatCount } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

const MAX_TILE_COUNT = 4;

export function JobsByStage({ jobs }: { jobs: Job[] }) {
  return ACTIVE_STATUSES.map((status) => (
    <Stage key={status} status={status} jobs={jobs.filter((job) => job.status === status)} />
  ));
}

/** The stage's first jobs, under a heading that opens all of them. */
function Stage({ status, jobs }: { status: JobStatus; jobs: Job[] }) {
  if (jobs.length === 0) return null;
  const { label, tone } = JOB_STATUSES[status];
  return (
    <Column>
      <ScalePressable
        aria-label={`${label}: ${formatCount(jobs.length, 'job')}`}
        onPress={() => router.navigate(`/jobs?filter=${status}`)}
      >
        <Row style={styles.heading}>
          <StatusDot tone={tone} />
          <Text fill variant="label">
            {label}
          </Text>
          <Text variant="caption" color="secondary">
            {jobs.length > MAX_TILE_COUNT ? `See all ${jobs.length}` : jobs.length}
          </Text>
          <Icon name="chevron-forward" size={16} color="secondary" />
        </Row>
      </ScalePressable>
      <Row wrap align="stretch">
        {jobs.slice(0, MAX_TILE_COUNT).map((job) => (
          <JobTile key={job.id} job={job} />
        ))}
      </Row>
    </Column>
  );
}

function JobTile({ job }: { job: Job }) {
  const flexBasis = useIsTextLarge() ? '100%' : '45%';
  const pendingApproval = PENDING_APPROVAL_LABELS.workshop;
  return (
    <Card onPress={() => router.push(`/jobs/${job.id}`)} style={[styles.tile, { flexBasis }]}>
      <Row>{job.vehicle.plate ? <PlateChip plate={job.vehicle.plate} /> : null}</Row>
      <Column>
        <Text variant="label" numberOfLines={2}>
          {formatVehicleName(job.vehicle)}
        </Text>
        <Row wrap justify="space-between" style={styles.facts}>
          <Text variant="caption" color="secondary" style={styles.category}>
            {job.categoryName}
          </Text>
          <Text variant="captionStrong">{formatPrice(job.agreedTotalCents)}</Text>
        </Row>
        {listPendingChangeOrders(job).length > 0 && (
          <Text variant="captionStrong" color={pendingApproval.tone}>
            {pendingApproval.label}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  facts: { rowGap: 0 },
  category: { flexShrink: 1 },
  tile: { flexGrow: 1, paddingHorizontal: spacing.md },
});
