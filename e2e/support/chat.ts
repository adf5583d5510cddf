import { randomUUID } from 'node:crypto';

import { createSocket } from '@/services/realtime/socket';

import { type ApiClient, createMotorist, createWorkshop } from './api';

/** Returns a connected socket.io-client socket of `client`. The caller disconnects it. */
export async function connectSocket(client: Pick<ApiClient, 'baseUrl' | 'token'>) {
  const socket = createSocket(client.baseUrl, client.token);
  socket.io.reconnection(false);
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject).connect(),
  );
  return socket;
}

export function emitMessage(socket, threadId: string, body: string, fields = {}) {
  return socket.emitWithAck('message:send', { threadId, clientId: randomUUID(), body, ...fields });
}

/** Sends each of `bodies` as `client`, in order. */
export async function sendMessages(client: ApiClient, threadId: string, ...bodies: string[]) {
  const socket = await connectSocket(client);
  try {
    for (const body of bodies) {
      const { error } = await emitMessage(socket, threadId, body);
      if (error) throw new Error(`message:send gave ${error.code}`);
    }
  } finally {
    socket.disconnect();
  }
}

export function buildBodies(messageCount: number): string[] {
  return Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);
}

/** Returns every stored message of a thread, oldest first. */
export async function listStoredMessages(client: ApiClient, threadId: string) {
  const messages = [];
  for (;;) {
    const afterSequence = messages.at(-1)?.sequence ?? 0;
    const page = await client.get(
      `/threads/${threadId}/messages?afterSequence=${afterSequence}&limit=100`,
    );
    messages.push(...page.items);
    if (!page.nextCursor) return messages;
  }
}

/** Returns a new motorist and workshop with an empty general thread. */
export async function createGeneralThread(baseUrl?: string) {
  const [motorist, workshop] = await Promise.all([
    createMotorist('Mei Lin Tan', baseUrl),
    createWorkshop({ name: 'Bishan Brake Works' }, baseUrl),
  ]);
  const thread = await motorist.post('/threads', { workshopId: workshop.user.workshopId });
  return { motorist, workshop, threadId: thread.id as string };
}
