import { router } from 'expo-router';

import { RepairHeading } from '@/components/common/RepairHeading';
import { Button, Card, Header, ListRow, RowGroup, Screen, Timeline } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import type { Job } from '@/services/api/generated';

import { PendingChangeOrders } from '../extra-work/PendingChangeOrders';
import { isBeforeReady } from '../jobState';
import { getMotoristName } from '../jobText';
import { CancelJobButton } from './CancelJobButton';
import { CancellationBanner } from './CancellationBanner';
import { MotoristContactCard } from './ContactCards';
import { DelayButton } from './DelayButton';
import { DropOffCard } from './DropOffCard';
import { EstimateCard } from './EstimateCard';
import { PriceSection } from './PriceSection';
import { buildTimelineSteps, STATUS_TITLES } from './timelineSteps';
import { WorkSections } from './WorkSections';
import { useNextStep } from '../next-step/useNextStep';
import { RatingCard } from '../rating/RatingCard';

export function WorkshopJob({ job, onRefresh }: { job: Job; onRefresh: () => unknown }) {
  const today = useToday();
  const nextStep = useNextStep();
  const nextStepProps = nextStep.getButtonProps(job);
  return (
    <Screen
      header={<Header title="Job" />}
      footer={nextStepProps && <Button {...nextStepProps} />}
      onRefresh={onRefresh}
    >
      <RepairHeading repair={job} title={STATUS_TITLES[job.status]} />
      {job.status === 'cancelled' && <CancellationBanner job={job} />}
      {job.rating && <RatingCard title={`Rated by ${getMotoristName(job)}`} rating={job.rating} />}
      <PendingChangeOrders job={job} />
      <Card>
        <Timeline steps={buildTimelineSteps(job, today)} />
      </Card>
      {job.status === 'booked' && <DropOffCard job={job} />}
      {job.status === 'in_progress' && (
        <EstimateCard job={job} action={<DelayButton job={job} />} />
      )}
      {isBeforeReady(job) && (
        <RowGroup>
          <ListRow
            icon="add"
            title="Propose extra work"
            subtitle="Get approval before you do it."
            onPress={() => router.push(`/extra-work/${job.id}`)}
          />
        </RowGroup>
      )}
      <MotoristContactCard job={job} />
      <WorkSections job={job} />
      <PriceSection job={job} />
      {isBeforeReady(job) && <CancelJobButton job={job} />}
      {nextStep.sheet}
    </Screen>
  );
}
