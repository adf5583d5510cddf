import { endSession } from '@/store/runtime';
import { mockFetch } from '@/test-support/fetch';
import { RESPONSES } from '@/test-support/responses';
import { createSignedInRuntime } from '@/test-support/runtime';

import { api } from '../generated';
import '../repairs';
import '../vehicles';
import '../workshops';

const job = RESPONSES['/jobs/job'];

/** Runs every request and the invalidations that follow it. */
const flushRequests = () => jest.advanceTimersByTimeAsync(1000);

function selectJobDetail(store) {
  return api.endpoints.getJob.select({ id: job.id })(store.getState()).data;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a listed job is cached for its own screen', async () => {
  mockFetch(RESPONSES);
  const { store } = await createSignedInRuntime();

  store.dispatch(api.endpoints.jobPages.initiate({ group: 'active' }));
  await flushRequests();

  expect(selectJobDetail(store)).toEqual(job);
});

test('a list that arrives after sign-out caches none of its jobs', async () => {
  let sendResponse;
  mockFetch({ '/jobs': () => new Promise((resolve) => (sendResponse = resolve)) });
  const runtime = await createSignedInRuntime();
  runtime.store.dispatch(api.endpoints.jobPages.initiate({ group: 'active' }));
  await flushRequests();
  await endSession(runtime);

  sendResponse(RESPONSES['/jobs']);
  await flushRequests();

  expect(selectJobDetail(runtime.store)).toBeUndefined();
});

test('a rating refetches the favourites, which show the average', async () => {
  const requestedPaths = mockFetch({ ...RESPONSES, '/jobs/job/rating': { stars: 1 } });
  const { store } = await createSignedInRuntime();
  store.dispatch(api.endpoints.favouritePages.initiate());
  await flushRequests();

  store.dispatch(api.endpoints.rateJob.initiate({ id: job.id, ratingInput: { stars: 1 } }));
  await flushRequests();

  expect(requestedPaths).toEqual(['/favourites', '/jobs/job/rating', '/favourites']);
});
