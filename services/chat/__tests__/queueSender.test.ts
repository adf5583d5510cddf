import AsyncStorage from '@react-native-async-storage/async-storage';

import { mockFetch } from '@/test-support/fetch';

import { startQueueSender } from '../queueSender';
import { buildMessage } from './fixtures';
import { createChatSession } from './session';

/** Shorter than the first retry delay. */
const flushSends = () => jest.advanceTimersByTimeAsync(100);

/** Starts a sender whose server stores every message, unless a test mocks an ack. */
async function startSender() {
  const chat = await createChatSession();
  chat.emitWithAck.mockImplementation(async (_, input) => ({ message: buildMessage(1, input) }));
  startQueueSender(chat.session);
  return {
    ...chat,
    listSentIds: () => chat.emitWithAck.mock.calls.map(([, { clientId }]) => clientId),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a message is in storage before it is sent', async () => {
  const { emitWithAck, queueMessage } = await startSender();
  let storedQueue;
  emitWithAck.mockImplementationOnce(async () => {
    storedQueue = await AsyncStorage.getItem('persist:messageQueue');
    return {};
  });

  queueMessage('first', { body: 'Store me' });
  await flushSends();

  expect(storedQueue).toContain('Store me');
});

test.each([
  ['no ack', () => Promise.reject(new Error('operation has timed out'))],
  ['an unavailable database', async () => ({ error: { code: 'unavailable' } })],
])('after %s, a message is resent before the next one', async (_, getAck) => {
  const { emitWithAck, queueMessage, listSentIds } = await startSender();
  emitWithAck.mockImplementationOnce(getAck);

  queueMessage('first');
  queueMessage('second');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listSentIds()).toEqual(['first', 'first', 'second']);
});

test('a refused message keeps its reason and does not block the next one', async () => {
  const { emitWithAck, queueMessage, listQueuedMessages } = await startSender();
  emitWithAck.mockResolvedValueOnce({ error: { code: 'blocked', message: 'Blocked.' } });

  queueMessage('first');
  queueMessage('second');
  await flushSends();

  expect(listQueuedMessages()).toMatchObject([{ clientId: 'first', failure: 'Blocked.' }]);
});

test('a message whose photo file is missing fails instead of being retried', async () => {
  const { session, queueMessage, listQueuedMessages } = await startSender();
  session.files.createUploadPart.mockRejectedValue(new Error('no file'));
  // RTK Query logs an error that an endpoint throws.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  queueMessage('first', { photoReference: 'photo.jpg' });
  await flushSends();

  expect(listQueuedMessages()).toMatchObject([
    { failure: expect.stringMatching(/read this photo/) },
  ]);
});

test('a kept photo is deleted once its message is stored', async () => {
  mockFetch({ '/uploads': { url: '/uploads/photo' } });
  const { session, queueMessage } = await startSender();

  queueMessage('first', { photoReference: 'photo.jpg' });
  expect(session.files.deleteKeptPhoto).not.toHaveBeenCalled();
  await flushSends();

  expect(session.files.deleteKeptPhoto.mock.calls).toEqual([['photo.jpg']]);
});
