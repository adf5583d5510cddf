import { selectConversation } from '@/store/conversations';
import { messageFailed } from '@/store/messageQueue';
import { endSession } from '@/store/runtime';
import { mockFetch } from '@/test-support/fetch';
import { RESPONSES } from '@/test-support/responses';

import { createThreadSync } from '../threadSync';
import { createChatSession } from './session';

const flushRequests = () => jest.advanceTimersByTimeAsync(1000);

/** Returns the queue after a reconnect that finds one failed and one pending message in it. */
async function listQueuedIdsAfterReconnect() {
  const { session, queueMessage, listQueuedMessages } = await createChatSession();
  createThreadSync(session).start();
  queueMessage('failed');
  queueMessage('pending');
  session.store.dispatch(messageFailed({ clientId: 'failed', failure: 'Refused.' }));

  session.socket.emit('connect');
  await flushRequests();
  return listQueuedMessages().map(({ clientId }) => clientId);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a failed message is discarded once its thread is gone', async () => {
  mockFetch({});

  expect(await listQueuedIdsAfterReconnect()).toEqual(['pending']);
});

test('a failed message stays while its thread can be opened', async () => {
  mockFetch(RESPONSES);

  expect(await listQueuedIdsAfterReconnect()).toEqual(['failed', 'pending']);
});

test("a proxy's 404 discards no message", async () => {
  const respondAsProxy = () => Response.json({ error: 'no route' }, { status: 404 });
  mockFetch({ '/threads/thread': respondAsProxy, '/threads/thread/messages': respondAsProxy });

  expect(await listQueuedIdsAfterReconnect()).toEqual(['failed', 'pending']);
});

test('a thread that loads after sign-out is not stored', async () => {
  let sendResponse;
  mockFetch({
    ...RESPONSES,
    '/threads/thread': () => new Promise((resolve) => (sendResponse = resolve)),
  });
  const { runtime, session } = await createChatSession();
  createThreadSync(session)
    .syncThread('thread')
    .catch(() => undefined);
  await flushRequests();
  await endSession(runtime);

  sendResponse(RESPONSES['/threads/thread']);
  await flushRequests();

  expect(selectConversation(session.store.getState(), 'thread').thread).toBeNull();
});
