import { buildJob } from './fixtures';
import { buildTimelineSteps } from '../detail/timelineSteps';

function listStates(...statuses) {
  const timeline = statuses.map((status) => ({ status, movedAt: '2027-01-11T02:00:00Z' }));
  const steps = buildTimelineSteps(buildJob({ status: statuses.at(-1), timeline }));
  return steps.map(({ label, state }) => `${label}: ${state}`);
}

test('an active job shows the stages ahead', () => {
  expect(listStates('booked', 'in_progress')).toEqual([
    'Booked: done',
    'In progress: current',
    'Ready for collection: upcoming',
    'Collected: upcoming',
  ]);
});

test('a collected job has no current step', () => {
  expect(listStates('booked', 'in_progress', 'ready', 'collected').at(-1)).toBe('Collected: done');
});

test('a cancelled job omits the stages that it never reached', () => {
  expect(listStates('booked', 'cancelled')).toEqual(['Booked: done', 'Cancelled: done']);
});
