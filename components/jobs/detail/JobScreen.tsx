import { RoleSwitch } from '@/components/shell/RoleSwitch';

import { JobLoader } from '../JobLoader';
import { MotoristJob } from './MotoristJob';
import { WorkshopJob } from './WorkshopJob';

export function JobScreen({ id }: { id: string }) {
  return (
    <JobLoader key={id} id={id} title="Job">
      {(job, refetch) => (
        <RoleSwitch
          motorist={<MotoristJob job={job} onRefresh={refetch} />}
          workshop={<WorkshopJob job={job} onRefresh={refetch} />}
        />
      )}
    </JobLoader>
  );
}
