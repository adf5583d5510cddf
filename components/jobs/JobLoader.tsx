import type { ReactNode } from 'react';

import { PendingScreen } from '@/components/common/PendingScreen';
import { getVisibleData } from '@/components/common/QueryContent';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import type { Job } from '@/services/api/generated';
import { useGetJobQuery } from '@/services/api/repairs';

interface JobLoaderProps {
  id: string;
  /** The header's title until the job has loaded. */
  title: string;
  /** Renders a whole screen. */
  children: (job: Job, refetch: () => unknown) => ReactNode;
}

/** Keeps a job live for a screen, and shows the loading and error states in its place. */
export function JobLoader({ id, title, children }: JobLoaderProps) {
  const query = useGetJobQuery({ id }, useLiveQueryOptions());
  const job = getVisibleData(query);
  if (job) return children(job, query.refetch);
  return <PendingScreen title={title} query={query} subject="this job" />;
}
