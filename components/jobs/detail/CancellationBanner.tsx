import { Banner } from '@/design-system';
import { useRole } from '@/hooks/useUser';
import type { Job } from '@/services/api/generated';

export function CancellationBanner({ job }: { job: Job }) {
  const role = useRole();
  const actorRole = job.timeline.at(-1)?.actorRole ?? role;
  return (
    <Banner
      tone="neutral"
      icon="close-circle-outline"
      title={actorRole === role ? 'You cancelled this job' : `The ${actorRole} cancelled this job`}
      message={job.cancelReason ?? undefined}
    />
  );
}
