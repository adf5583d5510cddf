import { JOB_STATUSES, type StatusLabel } from '@/components/common/statuses';
import type { RepairRequest } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

export function getRequestStatus({ status, job, quoteCount }: RepairRequest): StatusLabel {
  if (job) return JOB_STATUSES[job.status];
  switch (status) {
    case 'open':
      return quoteCount
        ? { label: formatCount(quoteCount, 'quote'), tone: 'brand' }
        : { label: 'No quotes yet', tone: 'warning' };
    case 'accepted':
      return { label: 'Accepted', tone: 'success' };
    case 'cancelled':
      return { label: 'Cancelled', tone: 'neutral' };
    case 'expired':
      return { label: 'Expired', tone: 'error' };
  }
}

/** Returns true for a request that is neither open nor in the workshop. */
export function isClosed({ status, job }: RepairRequest): boolean {
  if (job) return job.status === 'collected' || job.status === 'cancelled';
  return status === 'cancelled' || status === 'expired';
}
