import type { ChangeOrder, Job, JobStatus } from '@/services/api/generated';

export const ACTIVE_STATUSES = ['booked', 'in_progress', 'ready'] as const;

export const JOB_STAGES: readonly JobStatus[] = [...ACTIVE_STATUSES, 'collected'];

export function isActive(job: Job): boolean {
  return job.status !== 'collected' && job.status !== 'cancelled';
}

/** Until it is ready, a job can be cancelled and can take extra work. */
export function isBeforeReady(job: Job): boolean {
  return job.status === 'booked' || job.status === 'in_progress';
}

export function isAwaitingRating(job: Job): boolean {
  return job.status === 'collected' && !job.rating;
}

export function listPendingChangeOrders(job: Job): ChangeOrder[] {
  return job.changeOrders.filter(({ status }) => status === 'pending');
}

/** Returns when the work is now expected to finish, or null before it starts. */
export function getExpectedReadyAt(job: Job): string | null {
  return job.revisedReadyAt ?? job.estimatedReadyAt;
}

export function getTotalCents(job: Job): number {
  return job.finalPriceCents ?? job.agreedTotalCents;
}
