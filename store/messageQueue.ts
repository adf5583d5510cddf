import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { latestPageLoaded, messageReceived, threadRemoved } from './conversations';

/** A message that the server has not confirmed. */
export interface QueuedMessage {
  clientId: string;
  threadId: string;
  body: string;
  /** The reference of the photo that the phone keeps until it is sent. */
  photoReference: string | null;
  /** Why the server refused it, in the user's words. Null while it is pending. */
  failure: string | null;
}

/** What the user has written and the server does not have. */
interface MessageQueueState {
  /** In sending order. */
  messages: QueuedMessage[];
  /** Keyed by thread id. */
  drafts: Record<string, string | undefined>;
}

const initialState: MessageQueueState = { messages: [], drafts: {} };

function removeMessages(state: MessageQueueState, clientIds: string[]) {
  // Assigning only on a match spares a write to storage for each incoming message.
  if (state.messages.some(({ clientId }) => clientIds.includes(clientId))) {
    state.messages = state.messages.filter(({ clientId }) => !clientIds.includes(clientId));
  }
}

function setFailure(state: MessageQueueState, clientId: string, failure: string | null) {
  const message = state.messages.find((candidate) => candidate.clientId === clientId);
  if (message) message.failure = failure;
}

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {
    messageQueued(state, { payload }: PayloadAction<Omit<QueuedMessage, 'failure'>>) {
      state.messages.push({ ...payload, failure: null });
    },
    messageFailed(state, { payload }: PayloadAction<{ clientId: string; failure: string }>) {
      setFailure(state, payload.clientId, payload.failure);
    },
    messageRetried(state, { payload: clientId }: PayloadAction<string>) {
      setFailure(state, clientId, null);
    },
    messageDiscarded(state, { payload: clientId }: PayloadAction<string>) {
      removeMessages(state, [clientId]);
    },
    draftChanged(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text === '') delete state.drafts[payload.threadId];
      else state.drafts[payload.threadId] = payload.text;
    },
  },
  extraReducers: (builder) => {
    // A message leaves the queue in the action that stores it, so that it never shows twice.
    builder
      .addCase(messageReceived, (state, { payload }) => removeMessages(state, [payload.clientId]))
      .addCase(latestPageLoaded, (state, { payload }) =>
        removeMessages(
          state,
          payload.page.items.map(({ clientId }) => clientId),
        ),
      );
    // Retry and Delete are on the thread's screen, which no longer opens.
    builder.addCase(threadRemoved, (state, { payload: removedThreadId }) => {
      state.messages = state.messages.filter(
        ({ threadId, failure }) => threadId !== removedThreadId || failure === null,
      );
    });
  },
});

export const { messageQueued, messageFailed, messageRetried, messageDiscarded, draftChanged } =
  messageQueueSlice.actions;
