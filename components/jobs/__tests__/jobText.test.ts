import { formatNextTime, getJobPill } from '../jobText';
import { buildJob } from './fixtures';

// 11:00 am on Monday 11 January in Singapore.
const NOW = new Date('2027-01-11T03:00:00Z');

test.each([
  [{}, 'Drop-off to be arranged'],
  [{ dropOffAt: '2027-01-11T07:30:00Z' }, 'Drop-off 3:30\u00a0pm'],
  [{ dropOffAt: '2027-01-11T16:30:00Z' }, 'Drop-off tomorrow, 12:30\u00a0am'],
  [{ dropOffAt: '2027-01-14T01:00:00Z' }, 'Drop-off Thu 14 Jan, 9:00\u00a0am'],
  [{ status: 'in_progress', estimatedReadyAt: '2027-01-11T08:00:00Z' }, 'Ready about 4:00\u00a0pm'],
  [{ status: 'in_progress', estimatedReadyAt: '2027-01-11T02:00:00Z' }, 'Was due 10:00\u00a0am'],
  [
    { status: 'ready', timeline: [{ movedAt: '2027-01-11T02:05:00Z' }] },
    'Ready since 10:05\u00a0am',
  ],
  [{ status: 'collected', timeline: [{ movedAt: '2027-01-10T02:00:00Z' }] }, 'Collected yesterday'],
])('formatNextTime(%j) is %s', (fields, expectedText) => {
  expect(formatNextTime(buildJob(fields), NOW)).toBe(expectedText);
});

test('a revised estimate replaces the agreed one', () => {
  const job = buildJob({
    status: 'in_progress',
    estimatedReadyAt: '2027-01-11T02:00:00Z',
    revisedReadyAt: '2027-01-11T09:00:00Z',
  });
  expect(formatNextTime(job, NOW)).toBe('Ready about 5:00\u00a0pm');
});

test.each([
  ['pending', 'motorist', 'Needs your approval'],
  ['pending', 'workshop', 'Awaiting approval'],
  ['declined', 'motorist', 'Booked'],
])('with %s extra work the pill for a %s is %s', (status, role, expectedLabel) => {
  expect(getJobPill(buildJob({ changeOrders: [{ status }] }), role).label).toBe(expectedLabel);
});
