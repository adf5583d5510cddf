import { EventEmitter } from 'node:events';

import { messageQueued } from '@/store/messageQueue';
import { createSignedInRuntime, createTestDevice } from '@/test-support/runtime';

/** Returns a chat session on a real store. `emitWithAck` mocks the server's side of `message:send`. */
export async function createChatSession() {
  const files = {
    createUploadPart: jest.fn(async () => 'pixels'),
    getKeptPhotoUri: (reference: string) => `file:///${reference}`,
    deleteKeptPhoto: jest.fn(),
    clear: async () => undefined,
  };
  const runtime = await createSignedInRuntime(createTestDevice({ files }));
  const { store, persistor } = runtime;
  const emitWithAck = jest.fn();
  const socket = Object.assign(new EventEmitter(), {
    connected: true,
    timeout: () => ({ emitWithAck }),
  });
  const { token } = store.getState().session;

  return {
    runtime,
    session: { token, store, socket, files, persistState: () => persistor.flush() },
    emitWithAck,
    queueMessage(clientId: string, fields = {}) {
      const defaults = { threadId: 'thread', body: 'Hello', photoReference: null };
      store.dispatch(messageQueued({ clientId, ...defaults, ...fields }));
    },
    listQueuedMessages: () => store.getState().messageQueue.messages,
  };
}
