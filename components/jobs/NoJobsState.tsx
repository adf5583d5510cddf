import { router } from 'expo-router';

import { EmptyState } from '@/design-system';

const AWAITING_ACCEPTANCE = 'When a motorist accepts your quote, the job appears here.';

const TEXTS = {
  active: { title: 'No active jobs', message: AWAITING_ACCEPTANCE },
  booked: { title: 'No booked jobs', message: AWAITING_ACCEPTANCE },
  in_progress: { title: 'Nothing in progress', message: 'Start a booked job and it moves here.' },
  ready: { title: 'Nothing to collect', message: 'Jobs that you mark ready wait here.' },
  closed: { title: 'No past jobs yet', message: 'Collected and cancelled jobs are kept here.' },
};

const OPEN_REQUESTS_ACTION = {
  label: 'See open requests',
  onPress: () => router.navigate('/requests?tab=open'),
};

/** The empty state of a workshop's list of jobs. */
export function NoJobsState({ filter }: { filter: keyof typeof TEXTS }) {
  const isFilledByQuoting = filter === 'active' || filter === 'booked';
  return (
    <EmptyState
      icon="construct-outline"
      {...TEXTS[filter]}
      action={isFilledByQuoting ? OPEN_REQUESTS_ACTION : undefined}
    />
  );
}
