import { JOB_STATUSES, type StatusLabel } from '@/components/common/statuses';
import type { Job, Role } from '@/services/api/generated';
import { formatDay, formatTime, toDate } from '@/utils/date';
import { formatVehicleName } from '@/utils/vehicle';

import { getExpectedReadyAt, listPendingChangeOrders } from './jobState';

export function getMotoristName(job: Job): string {
  return job.motoristName ?? 'Former customer';
}

export function getOtherPartyName(job: Job, role: Role): string {
  return role === 'motorist' ? job.workshop.name : getMotoristName(job);
}

/** Formats the day of `instant` for the middle of a sentence: "today" or "Sat 9 Jan". */
function formatInlineDay(instant: string, today: string): string {
  return formatDay(toDate(instant), today).replace(/^[A-Za-z]+$/, (word) => word.toLowerCase());
}

/** Formats `instant` for the middle of a sentence: "4:00 pm" today, else "tomorrow, 4:00 pm". */
function formatInlineTime(instant: string, today: string): string {
  const time = formatTime(instant);
  return toDate(instant) === today ? time : `${formatInlineDay(instant, today)}, ${time}`;
}

/** Describes the time that matters at the job's status, such as "Ready about 4:00 pm". */
export function formatNextTime(job: Job, now = new Date()): string {
  const today = toDate(now);
  if (job.status === 'booked') {
    return job.dropOffAt
      ? `Drop-off ${formatInlineTime(job.dropOffAt, today)}`
      : 'Drop-off to be arranged';
  }
  const expectedReadyAt = getExpectedReadyAt(job);
  if (job.status === 'in_progress' && expectedReadyAt) {
    const upcomingPrefix = toDate(expectedReadyAt) === today ? 'Ready about' : 'Expected';
    const prefix = new Date(expectedReadyAt) < now ? 'Was due' : upcomingPrefix;
    return `${prefix} ${formatInlineTime(expectedReadyAt, today)}`;
  }
  const movedAt = job.timeline.at(-1)?.movedAt ?? job.createdAt;
  return job.status === 'ready'
    ? `Ready since ${formatInlineTime(movedAt, today)}`
    : `${JOB_STATUSES[job.status].label} ${formatInlineDay(movedAt, today)}`;
}

export const PENDING_APPROVAL_LABELS: Record<Role, StatusLabel> = {
  motorist: { label: 'Needs your approval', tone: 'warning' },
  workshop: { label: 'Awaiting approval', tone: 'warning' },
};

/** Returns a card's one pill. Extra work that awaits an answer outranks the status. */
export function getJobPill(job: Job, role: Role): StatusLabel {
  const hasPendingChangeOrder = listPendingChangeOrders(job).length > 0;
  return hasPendingChangeOrder ? PENDING_APPROVAL_LABELS[role] : JOB_STATUSES[job.status];
}

/** Names the vehicle in a sentence. The plate is gone once its motorist deletes the account. */
export function getPlateOrName(job: Job): string {
  return job.vehicle.plate ?? formatVehicleName(job.vehicle);
}
