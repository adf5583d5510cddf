import { isAwaitingRating, listPendingChangeOrders } from '@/components/jobs/jobState';
import type { Job, RepairRequest } from '@/services/api/generated';
import { toDate } from '@/utils/date';

const DAY_MS = 24 * 60 * 60 * 1000;
const RATING_PROMPT_MS = 7 * DAY_MS;

/** Why an item is on Home, most urgent first. */
const REASONS = [
  'extraWorkPending',
  'ready',
  'quotesExpiring',
  'dropOffDue',
  'inProgress',
  'quotesWaiting',
  'awaitingQuotes',
  'booked',
  'unrated',
] as const;

type Reason = (typeof REASONS)[number];

export type AttentionItem = { id: string; reason: Reason } & (
  { job: Job } | { request: RepairRequest }
);

function getJobReason(job: Job, now: Date): Reason | null {
  if (listPendingChangeOrders(job).length > 0) return 'extraWorkPending';
  switch (job.status) {
    case 'ready':
      return 'ready';
    case 'in_progress':
      return 'inProgress';
    case 'booked':
      return job.dropOffAt && toDate(job.dropOffAt) <= toDate(now) ? 'dropOffDue' : 'booked';
    case 'collected': {
      const isRecent =
        job.collectedAt && now.getTime() - Date.parse(job.collectedAt) < RATING_PROMPT_MS;
      return isRecent && isAwaitingRating(job) ? 'unrated' : null;
    }
    case 'cancelled':
      return null;
  }
}

function getRequestReason(request: RepairRequest, now: Date): Reason | null {
  const remainingMs = Date.parse(request.expiresAt) - now.getTime();
  // A cached request can have expired while the phone was offline.
  if (request.status !== 'open' || remainingMs <= 0) return null;
  if (!request.quoteCount) return 'awaitingQuotes';
  return remainingMs < DAY_MS ? 'quotesExpiring' : 'quotesWaiting';
}

/** Returns the jobs and requests that need attention, most urgent first. Ties keep their order. */
export function listAttentionItems(
  jobs: Job[],
  requests: RepairRequest[],
  now = new Date(),
): AttentionItem[] {
  // The lists refresh separately, so for a moment one repair can be in two of them.
  const jobsByRequestId = new Map(jobs.map((job) => [job.requestId, job]));
  const jobItems = Array.from(jobsByRequestId.values()).flatMap((job) => {
    const reason = getJobReason(job, now);
    return reason ? [{ id: job.id, reason, job }] : [];
  });
  const requestItems = requests.flatMap((request) => {
    const reason = getRequestReason(request, now);
    return reason && !jobsByRequestId.has(request.id) ? [{ id: request.id, reason, request }] : [];
  });
  return [...jobItems, ...requestItems].sort(
    (first, second) => REASONS.indexOf(first.reason) - REASONS.indexOf(second.reason),
  );
}
