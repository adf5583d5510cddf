import { router } from 'expo-router';

import { RepairHeading } from '@/components/common/RepairHeading';
import { Card, Header, ListRow, RowGroup, Screen, Timeline } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import type { Job } from '@/services/api/generated';

import { PendingChangeOrders } from '../extra-work/PendingChangeOrders';
import { isBeforeReady } from '../jobState';
import { CancelJobButton } from './CancelJobButton';
import { CancellationBanner } from './CancellationBanner';
import { WorkshopContactCard } from './ContactCards';
import { DropOffCard } from './DropOffCard';
import { EstimateCard } from './EstimateCard';
import { MotoristFooter } from './MotoristFooter';
import { PriceSection } from './PriceSection';
import { ReadyCard } from './ReadyCard';
import { buildTimelineSteps, STATUS_TITLES } from './timelineSteps';
import { WorkSections } from './WorkSections';
import { RatingCard } from '../rating/RatingCard';
import { useRatingPrompt } from '../rating/useRatingPrompt';

export function MotoristJob({ job, onRefresh }: { job: Job; onRefresh: () => unknown }) {
  const today = useToday();
  useRatingPrompt(job);
  return (
    <Screen
      header={<Header title="Job" />}
      footer={job.rating ? null : <MotoristFooter job={job} />}
      onRefresh={onRefresh}
    >
      <RepairHeading repair={job} title={STATUS_TITLES[job.status]} />
      {job.status === 'cancelled' && <CancellationBanner job={job} />}
      {job.status === 'ready' && <ReadyCard job={job} />}
      {job.rating && <RatingCard title="Your rating" rating={job.rating} />}
      <PendingChangeOrders job={job} />
      <Card>
        <Timeline steps={buildTimelineSteps(job, today)} />
      </Card>
      {job.status === 'booked' && <DropOffCard job={job} />}
      {job.status === 'in_progress' && <EstimateCard job={job} />}
      <WorkshopContactCard job={job} />
      {job.status === 'collected' && job.vehicleId !== null && (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title="Service history"
            subtitle="This job is on your vehicle's record."
            onPress={() => router.push(`/vehicles/${job.vehicleId}`)}
          />
        </RowGroup>
      )}
      <PriceSection job={job} />
      <WorkSections job={job} />
      {isBeforeReady(job) && <CancelJobButton job={job} />}
    </Screen>
  );
}
