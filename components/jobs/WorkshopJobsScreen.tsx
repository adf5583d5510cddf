import { router, useLocalSearchParams } from 'expo-router';

import { PagedList } from '@/components/common/PagedList';
import { JOB_STATUSES } from '@/components/common/statuses';
import { Button, ChipGroup, ScreenFrame, TabHeader, TopTabs } from '@/design-system';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import type { Job, JobGroup } from '@/services/api/generated';
import { useJobPagesInfiniteQuery } from '@/services/api/repairs';

import { JobCard } from './JobCard';
import { ACTIVE_STATUSES } from './jobState';
import { getPlateOrName } from './jobText';
import { useNextStep } from './next-step/useNextStep';
import { NoJobsState } from './NoJobsState';

const GROUP_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'closed', label: 'Past' },
] as const;

const STAGE_OPTIONS = [
  { value: 'active', label: 'All' },
  ...ACTIVE_STATUSES.map((status) => ({ value: status, label: JOB_STATUSES[status].label })),
];

/** The route's `filter` is a job group or an active status. */
export function WorkshopJobsScreen() {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const group: JobGroup = filter === 'closed' ? 'closed' : 'active';
  const status = ACTIVE_STATUSES.find((activeStatus) => activeStatus === filter);
  const query = useJobPagesInfiniteQuery({ group, status }, useLiveQueryOptions());
  const nextStep = useNextStep();
  const setFilter = (nextFilter: string) => router.setParams({ filter: nextFilter });

  function renderJob(job: Job) {
    const buttonProps = nextStep.getButtonProps(job);
    const action = buttonProps && (
      <Button
        {...buttonProps}
        isCompact
        variant="solid"
        accessibilityLabel={`${buttonProps.label}: ${getPlateOrName(job)}`}
      />
    );
    return <JobCard job={job} action={action} />;
  }

  const header = (
    <>
      <TabHeader title="Jobs" />
      <TopTabs label="Jobs" options={GROUP_OPTIONS} value={group} onChange={setFilter} />
      {group === 'active' && (
        <ChipGroup
          label="Stage"
          options={STAGE_OPTIONS}
          value={status ?? group}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <ScreenFrame header={header}>
      <PagedList
        key={status ?? group}
        query={query}
        subject="your jobs"
        renderItem={renderJob}
        emptyState={<NoJobsState filter={status ?? group} />}
      />
      {nextStep.sheet}
    </ScreenFrame>
  );
}
