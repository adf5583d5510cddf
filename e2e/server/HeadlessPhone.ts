import { randomUUID } from 'node:crypto';

import { configureStore } from '@reduxjs/toolkit';

import { baseApi } from '@/services/api/base';
import { limitConversations } from '@/services/chat/cacheLimit';
import { startQueueSender } from '@/services/chat/queueSender';
import { createThreadSync } from '@/services/chat/threadSync';
import { createSocket, maintainConnection } from '@/services/realtime/socket';
import { conversationsSlice, selectConversation } from '@/store/conversations';
import { messageQueued, messageQueueSlice } from '@/store/messageQueue';

const RECONNECTION_DELAY_MS = 20;

/** The app's own store, socket, queue and thread sync in Node, with one thread open and no screens. */
export class HeadlessPhone {
  store;
  socket;
  threadSync;
  private stopFunctions: (() => void)[] = [];

  constructor(
    private readonly apiUrl: string,
    private readonly token: string,
    private readonly threadId: string,
  ) {
    this.createStore({});
  }

  get conversation() {
    return selectConversation(this.store.getState(), this.threadId);
  }

  get queuedMessages() {
    return this.store.getState().messageQueue.messages;
  }

  queueMessage(body: string) {
    this.store.dispatch(
      messageQueued({
        clientId: randomUUID(),
        threadId: this.threadId,
        body,
        photoReference: null,
      }),
    );
  }

  start() {
    const { token, store } = this;
    const socket = createSocket(this.apiUrl, token);
    socket.io
      .reconnectionDelay(RECONNECTION_DELAY_MS)
      .reconnectionDelayMax(10 * RECONNECTION_DELAY_MS);
    const session = { token, store, socket, files: undefined, persistState: async () => undefined };
    const threadSync = createThreadSync(session);
    // As the thread screen does. A failure means a lost connection, and the next one syncs again.
    socket.on('connect', () => threadSync.syncThread(this.threadId).catch(() => undefined));
    this.stopFunctions = [
      startQueueSender(session),
      threadSync.start(),
      maintainConnection(socket, () => undefined),
    ];
    Object.assign(this, { socket, threadSync });
  }

  stop() {
    for (const stopFunction of this.stopFunctions) stopFunction();
  }

  /** Starts again from only what the app keeps in storage. */
  restart() {
    this.stop();
    const { messageQueue, conversations } = this.store.getState();
    this.createStore({
      messageQueue,
      conversations: { byThreadId: limitConversations(conversations.byThreadId) },
    });
    this.start();
  }

  /** Resolves once `isSatisfied` holds after a change of the store. */
  waitUntil(isSatisfied: () => boolean): Promise<void> {
    return new Promise((resolve) => {
      const check = () => {
        if (!isSatisfied()) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.store.subscribe(check);
      check();
    });
  }

  private createStore(preloadedState) {
    const session = { token: this.token };
    this.store = configureStore({
      preloadedState,
      reducer: {
        api: baseApi.reducer,
        conversations: conversationsSlice.reducer,
        messageQueue: messageQueueSlice.reducer,
        session: () => session,
      },
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({
          thunk: { extraArgument: { apiUrl: this.apiUrl } },
          immutableCheck: false,
          serializableCheck: false,
        }).concat(baseApi.middleware),
    });
  }
}
