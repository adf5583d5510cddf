import type { JobStatusInput } from '@/services/api/generated';
import { useMoveJobMutation } from '@/services/api/repairs';

/** Returns a function that moves a job to a status, and rejects when the server refuses. */
export function useMoveJob() {
  const [moveJob] = useMoveJobMutation();
  return (id: string, jobStatusInput: JobStatusInput) => moveJob({ id, jobStatusInput }).unwrap();
}
