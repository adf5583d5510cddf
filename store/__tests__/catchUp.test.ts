import { waitFor } from '@testing-library/react-native';

import { REFETCH_OPTIONS } from '@/services/api/base';
import { api } from '@/services/api/generated';
import { mockFetch } from '@/test-support/fetch';
import { createSignedInRuntime } from '@/test-support/runtime';

import { listenForCatchUp } from '../catchUp';
import { socketChanged } from '../connection';

const OLD_COUNTS = { job: 0, general: 0 };
const NEW_COUNTS = { job: 1, general: 0 };

let stopListening: () => void;

afterEach(() => stopListening());

/** Starts a subscribed query whose first response is outdated. */
async function startOutdatedQuery() {
  const responses = [OLD_COUNTS, NEW_COUNTS];
  mockFetch({ '/unread-counts': () => responses.shift() });
  const runtime = await createSignedInRuntime();
  stopListening = listenForCatchUp(runtime);
  const { store } = runtime;
  const endpoint = api.endpoints.getUnreadCounts;
  return {
    query: store.dispatch(endpoint.initiate(undefined, { subscriptionOptions: REFETCH_OPTIONS })),
    connectSocket: () => store.dispatch(socketChanged({ isConnected: true })),
    getCounts: () => endpoint.select()(store.getState()).data,
  };
}

test('a loaded query is refetched when the socket connects', async () => {
  const { query, connectSocket, getCounts } = await startOutdatedQuery();
  await query;

  connectSocket();

  await waitFor(() => expect(getCounts()).toEqual(NEW_COUNTS));
});

test('a query that is in flight when the socket connects is repeated', async () => {
  const { connectSocket, getCounts } = await startOutdatedQuery();

  connectSocket();

  await waitFor(() => expect(getCounts()).toEqual(NEW_COUNTS));
});
