import { UnavailableState } from '@/components/common/QueryContent';
import { Header, Screen } from '@/design-system';

import { JobLoader } from '../JobLoader';
import { isBeforeReady } from '../jobState';
import { ExtraWorkForm } from './ExtraWorkForm';

export function ExtraWorkScreen({ jobId }: { jobId: string }) {
  return (
    <JobLoader id={jobId} title="Extra work">
      {(job) =>
        isBeforeReady(job) ? (
          <ExtraWorkForm job={job} />
        ) : (
          <Screen header={<Header title="Extra work" />}>
            <UnavailableState message="Extra work can be added only while a job is booked or in progress." />
          </Screen>
        )
      }
    </JobLoader>
  );
}
