import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

import { SocketContext } from '@/hooks/useSocket';
import { mockFetch } from '@/test-support/fetch';
import { RESPONSES } from '@/test-support/responses';
import { renderWithRuntime } from '@/test-support/runtime';

import { JobOfflineData, MotoristOfflineData } from '../OfflineData';
import { useLiveUpdates } from '../useLiveUpdates';

const COLLECTION_PATHS = ['/vehicles', '/vehicles/vehicle/service-records'];

const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(1000));

function LiveUpdates() {
  useLiveUpdates();
  return null;
}

/** Returns the paths that a motorist's app requests when a job moves between the two statuses. */
async function listPathsAfterMove(initialStatus: string, nextStatus: string) {
  let job = { ...RESPONSES['/jobs/job'], status: initialStatus };
  function listJobs({ searchParams }: URL) {
    const group = job.status === 'collected' ? 'closed' : 'active';
    return { items: searchParams.get('group') === group ? [job] : [], nextCursor: null };
  }
  const requestedPaths = mockFetch({ ...RESPONSES, '/jobs': listJobs });
  const socket = new EventEmitter();
  await renderWithRuntime(
    <SocketContext value={socket}>
      <LiveUpdates />
      <MotoristOfflineData />
      <JobOfflineData />
    </SocketContext>,
  );
  // The second round loads the history of each vehicle that the first one listed.
  await flushRequests();
  await flushRequests();
  const initialRequestCount = requestedPaths.length;

  job = { ...job, status: nextStatus };
  act(() => void socket.emit('job:updated', { id: job.id }));
  await flushRequests();
  return requestedPaths.slice(initialRequestCount);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a collection refetches the vehicles and their records', async () => {
  expect(await listPathsAfterMove('ready', 'collected')).toEqual(
    expect.arrayContaining(COLLECTION_PATHS),
  );
});

test.each([
  ['in_progress', 'ready'],
  ['collected', 'collected'],
])('a job that goes from %s to %s refetches only jobs and requests', async (...statuses) => {
  expect(new Set(await listPathsAfterMove(...statuses))).toEqual(new Set(['/jobs', '/requests']));
});
