import { expect, test as baseTest } from '@playwright/test';

import { HeadlessPhone } from './HeadlessPhone';
import { createMotorist, createWorkshop } from '../support/api';
import {
  buildBodies,
  connectSocket,
  createGeneralThread,
  emitMessage,
  listStoredMessages,
} from '../support/chat';
import { API_URL } from '../support/environment';

/** `connect` opens a socket that is disconnected when the test ends. */
const test = baseTest.extend<{ connect: typeof connectSocket }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  connect: async ({}, provide) => {
    const sockets = [];
    await provide(async (client) => {
      const socket = await connectSocket(client);
      sockets.push(socket);
      return socket;
    });
    for (const socket of sockets) socket.disconnect();
  },
});

function waitForEvent(socket, name: string) {
  return new Promise((resolve) => socket.once(name, resolve));
}

test('a socket without a valid token is refused', async ({ connect }) => {
  await expect(connect({ baseUrl: API_URL, token: 'not-a-token' })).rejects.toMatchObject({
    data: { code: 'signed_out' },
  });
});

test("a socket cannot write to or mark someone else's thread", async ({ connect }) => {
  const { motorist, threadId } = await createGeneralThread();
  const socket = await connect(await createMotorist());

  expect((await emitMessage(socket, threadId, 'Hello')).error.code).toBe('not_found');
  expect((await socket.emitWithAck('message:read', { threadId })).error.code).toBe('not_found');
  expect(await listStoredMessages(motorist, threadId)).toEqual([]);
});

test("a socket receives nothing of someone else's thread", async ({ connect }) => {
  const { motorist, threadId } = await createGeneralThread();
  const otherWorkshop = await createWorkshop();
  const otherThread = await motorist.post('/threads', {
    workshopId: otherWorkshop.user.workshopId,
  });
  const firstMessage = waitForEvent(await connect(otherWorkshop), 'message:new');
  const socket = await connect(motorist);

  await emitMessage(socket, threadId, 'Private');
  await emitMessage(socket, otherThread.id, 'For you');

  expect(await firstMessage).toMatchObject({ body: 'For you' });
});

test('sign-out closes the socket', async ({ connect }) => {
  const motorist = await createMotorist();
  const disconnectReason = waitForEvent(await connect(motorist), 'disconnect');

  await motorist.post('/auth/sign-out');

  expect(await disconnectReason).toBe('io server disconnect');
});

test('an event over 32 KiB closes the socket and stores nothing', async ({ connect }) => {
  const { motorist, threadId } = await createGeneralThread();

  const ack = emitMessage(await connect(motorist), threadId, `Hello${' '.repeat(33 * 1024)}`);

  await expect(ack).rejects.toThrow('socket has been disconnected');
  expect(await listStoredMessages(motorist, threadId)).toEqual([]);
});

test('a socket over its rate is closed, and other sockets still work', async ({ connect }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  const [socket, otherSocket] = await Promise.all([connect(motorist), connect(workshop)]);
  const disconnection = waitForEvent(socket, 'disconnect');

  for (let index = 0; index < 1000; index++) socket.emit('message:read', { threadId });

  await disconnection;
  expect((await emitMessage(otherSocket, threadId, 'Hello')).message.body).toBe('Hello');
});

test('a queue of 200 messages is sent in order on one connection', async () => {
  const { motorist, threadId } = await createGeneralThread();
  const phone = new HeadlessPhone(API_URL, motorist.token, threadId);
  for (const body of buildBodies(200)) phone.queueMessage(body);

  phone.start();
  let connectionCount = 0;
  phone.socket.on('connect', () => connectionCount++);
  await phone.waitUntil(() => phone.queuedMessages.length === 0);
  phone.stop();

  expect(connectionCount).toBe(1);
  expect((await listStoredMessages(motorist, threadId)).map(({ body }) => body)).toEqual(
    buildBodies(200),
  );
});

test('a malformed event gets an error ack and the socket still works', async ({ connect }) => {
  const { motorist, threadId } = await createGeneralThread();
  const socket = await connect(motorist);
  const input = { threadId, clientId: 'a', body: 'Hello' };
  const malformedEvents = [
    ['message:send'],
    ['message:send', null],
    ['message:send', 'Hello'],
    ['message:send', [input]],
    ['message:send', {}],
    ['message:send', Buffer.from('Hello')],
    ['message:send', { ...input, threadId: 'not-a-uuid' }],
    ['message:send', { ...input, clientId: ' ' }],
    ['message:send', { ...input, body: 42 }],
    ['message:send', { ...input, body: Buffer.from('Hello') }],
    ['message:send', { ...input, body: 'Hel\u0000lo' }],
    ['message:send', { ...input, photoUrl: '/uploads/missing' }],
    ['message:send', { ...input, senderRole: 'workshop' }],
    ['message:read', { threadId, sequence: 1.5 }],
    ['message:read', { threadId, sequence: 1e30 }],
    ['message:unknown', input],
    [7, input],
  ];

  for (const event of malformedEvents) {
    const ack = await socket.emitWithAck(...event);
    expect(ack.error?.code, JSON.stringify(event)).toBe('invalid_input');
  }

  expect((await socket.emitWithAck('message:send', input)).message.sequence).toBe(1);
});
