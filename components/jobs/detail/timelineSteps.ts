import type { TimelineStep } from '@/design-system';
import type { Job, JobStatus } from '@/services/api/generated';
import { formatDayAndTime, getToday } from '@/utils/date';

import { isActive, JOB_STAGES } from '../jobState';

export const STATUS_TITLES: Record<JobStatus, string> = {
  booked: 'Booked',
  in_progress: 'In progress',
  ready: 'Ready for collection',
  collected: 'Collected',
  cancelled: 'Cancelled',
};

/** Returns each recorded move with its time, then the stages that an active job has ahead. */
export function buildTimelineSteps(job: Job, today = getToday()): TimelineStep[] {
  const recordedSteps = job.timeline.map(({ status, movedAt }): TimelineStep => ({
    label: STATUS_TITLES[status],
    detail: formatDayAndTime(movedAt, today),
    state: isActive(job) && status === job.status ? 'current' : 'done',
  }));
  const upcomingStages = isActive(job) ? JOB_STAGES.slice(JOB_STAGES.indexOf(job.status) + 1) : [];
  const upcomingSteps = upcomingStages.map((status): TimelineStep => ({
    label: STATUS_TITLES[status],
    state: 'upcoming',
  }));
  return [...recordedSteps, ...upcomingSteps];
}
