import { useState } from 'react';

import { EmptyState, goBack, Header, Screen } from '@/design-system';
import type { Job } from '@/services/api/generated';

import { JobLoader } from '../JobLoader';
import { RatingForm } from './RatingForm';

export function RateJobScreen({ jobId }: { jobId: string }) {
  return (
    <JobLoader id={jobId} title="Rate job">
      {(job) => <RateJobContent job={job} />}
    </JobLoader>
  );
}

function RateJobContent({ job }: { job: Job }) {
  // The form's own rating must not replace the form while the screen closes.
  const [wasRatedOnOpen] = useState(job.rating !== undefined);
  if (job.status === 'collected' && !wasRatedOnOpen) return <RatingForm job={job} />;
  return (
    <Screen header={<Header title="Rate job" />}>
      <EmptyState
        icon="star-outline"
        title={wasRatedOnOpen ? "You've rated this job" : 'Nothing to rate yet'}
        message="You can rate a job once, after you collect your vehicle."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
