import type { Tone } from '@/design-system';
import type { JobStatus, PartsGrade, Quote, QuoteStatus } from '@/services/api/generated';

/** The props of a `StatusPill`. */
export interface StatusLabel {
  label: string;
  tone: Tone;
}

export const JOB_STATUSES: Record<JobStatus, StatusLabel> = {
  booked: { label: 'Booked', tone: 'brand' },
  in_progress: { label: 'In progress', tone: 'warning' },
  ready: { label: 'Ready', tone: 'success' },
  collected: { label: 'Collected', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const QUOTE_STATUSES: Record<QuoteStatus, StatusLabel> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function isAcceptable(quote: Quote): boolean {
  return quote.status === 'pending' && !quote.isExpired;
}

export function getQuoteStatus(quote: Quote): StatusLabel {
  return quote.isExpired ? { label: 'Expired', tone: 'error' } : QUOTE_STATUSES[quote.status];
}

export const PARTS_GRADE_LABELS: Record<PartsGrade, string> = {
  genuine: 'Genuine',
  oem: 'OEM',
  aftermarket: 'Aftermarket',
  used: 'Used',
};
