import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { FaultyProxy } from './FaultyProxy';
import { HeadlessPhone } from './HeadlessPhone';
import { ServerProcess } from './ServerProcess';
import type { ApiClient } from '../support/api';
import { createGeneralThread, listStoredMessages } from '../support/chat';
import { DATABASE_NAME, getDatabaseUrl } from '../support/environment';

const SEED = 20270110;
const MESSAGE_COUNT = 500;
/** Several messages stay queued, so that each fault hits one in flight. */
const MAX_BACKLOG = 4;
const SERVER_SIGNALS: Record<number, NodeJS.Signals> = {
  120: 'SIGKILL',
  250: 'SIGTERM',
  380: 'SIGKILL',
};

const stepArbitrary = fc.record({
  role: fc.constantFrom('motorist', 'workshop'),
  action: fc.oneof(
    { weight: 80, arbitrary: fc.constant('none') },
    { weight: 6, arbitrary: fc.constant('read') },
    { weight: 6, arbitrary: fc.constant('dropConnection') },
    { weight: 6, arbitrary: fc.constant('loseAck') },
    { weight: 2, arbitrary: fc.constant('restartApp') },
  ),
});

interface Side {
  client: ApiClient;
  proxy: FaultyProxy;
  phone: HeadlessPhone;
  sentBodies: string[];
}

const server = new ServerProcess('dev', {
  DATABASE_URL: getDatabaseUrl(`${DATABASE_NAME}_message_delivery`),
  UPLOAD_BUCKET_URL: 'mem://',
});
const sides: Record<string, Side> = {};

test.afterEach(async () => {
  for (const { phone, proxy } of Object.values(sides)) {
    phone.stop();
    proxy.stop();
  }
  await server.kill();
});

async function startSide(client: ApiClient, threadId: string): Promise<Side> {
  const proxy = new FaultyProxy({ host: '127.0.0.1', port: server.port });
  await proxy.start();
  const phone = new HeadlessPhone(proxy.url, client.token, threadId);
  phone.start();
  return { client, proxy, phone, sentBodies: [] };
}

async function runStep(side: Side, threadId: string, action: string, body: string) {
  const { phone, proxy } = side;
  side.sentBodies.push(body);
  phone.queueMessage(body);

  // The server repeats a body only after it has stored the message.
  if (action === 'loseAck') await proxy.dropOnResponse(JSON.stringify(body));
  if (action === 'dropConnection') proxy.dropConnections();
  if (action === 'restartApp') phone.restart();
  if (action === 'read')
    phone.threadSync.markRead(threadId, phone.conversation.history.syncedSequence);
  await phone.waitUntil(() => phone.queuedMessages.length <= MAX_BACKLOG);
}

test('500 messages from both sides arrive once and in order through lost connections, acks and servers', async () => {
  test.slow();
  await server.start('-reset');
  const { motorist, workshop, threadId } = await createGeneralThread(server.url);
  sides.motorist = await startSide(motorist, threadId);
  sides.workshop = await startSide(workshop, threadId);

  const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: MESSAGE_COUNT, unbiased: true });
  for (const [index, { role, action }] of steps.entries()) {
    await runStep(sides[role], threadId, action, `${role} ${index}`);
    if (SERVER_SIGNALS[index]) {
      await server.kill(SERVER_SIGNALS[index]);
      await server.start();
    }
  }
  for (const { phone } of Object.values(sides))
    await phone.waitUntil(() => phone.queuedMessages.length === 0);

  const storedMessages = await listStoredMessages(motorist, threadId);
  expect(storedMessages).toHaveLength(MESSAGE_COUNT);
  for (const [role, { client, phone, sentBodies }] of Object.entries(sides)) {
    await phone.waitUntil(() => phone.conversation.history.syncedSequence === MESSAGE_COUNT);
    while (phone.conversation.history.olderCursor) await phone.threadSync.loadOlderPage(threadId);
    const { history, seenSequence } = phone.conversation;
    const ownMessages = storedMessages.filter(({ senderRole }) => senderRole === role);
    const unreadMessages = storedMessages.filter(
      ({ senderRole, sequence }) => senderRole !== role && sequence > seenSequence,
    );

    expect(history.messages.map(({ id }) => id)).toEqual(storedMessages.map(({ id }) => id));
    expect(ownMessages.map(({ body }) => body)).toEqual(sentBodies);
    await expect
      .poll(() => client.get('/unread-counts'))
      .toEqual({ job: 0, general: unreadMessages.length });
  }
});
