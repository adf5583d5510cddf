import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message, MessagePage, Role, Thread } from '@/services/api/generated';
import {
  addLatestPage,
  addMessage,
  addOlderPage,
  emptyHistory,
  type History,
} from '@/services/chat/history';
import type { MessageReadEvent } from '@/services/realtime/socket';

/** What the phone holds of one thread. */
export interface Conversation {
  /** Null while only a message of the thread has arrived. */
  thread: Thread | null;
  history: History;
  /** The last sequence that the user has had on screen, whether or not the server knows yet. */
  seenSequence: number;
  /** The last `seenSequence` that the server has acknowledged. */
  reportedSequence: number;
  /** The last sequence that each side has read, from `message:read` events. */
  readSequences: Partial<Record<Role, number>>;
  /** When the user last opened the thread, in epoch milliseconds. */
  openedAtMs: number;
}

export interface ConversationsState {
  byThreadId: Record<string, Conversation | undefined>;
}

export const emptyConversation: Conversation = {
  thread: null,
  history: emptyHistory,
  seenSequence: 0,
  reportedSequence: 0,
  readSequences: {},
  openedAtMs: 0,
};

export function selectConversation(state: { conversations: ConversationsState }, threadId: string) {
  return state.conversations.byThreadId[threadId] ?? emptyConversation;
}

/** Returns the newest loaded message from the side opposite `role`. */
export function selectLastIncomingMessage(
  state: { conversations: ConversationsState },
  threadId: string,
  role: Role | null | undefined,
): Message | undefined {
  return selectConversation(state, threadId).history.messages.findLast(
    ({ senderRole }) => senderRole !== role,
  );
}

type ThreadAction<Payload> = PayloadAction<{ threadId: string } & Payload>;

function getOrCreateConversation(state: ConversationsState, threadId: string): Conversation {
  state.byThreadId[threadId] ??= { ...emptyConversation };
  return state.byThreadId[threadId];
}

const initialState: ConversationsState = { byThreadId: {} };

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    threadLoaded(state, { payload: thread }: PayloadAction<Thread>) {
      getOrCreateConversation(state, thread.id).thread = thread;
    },
    threadOpened(state, { payload }: ThreadAction<{ openedAtMs: number }>) {
      getOrCreateConversation(state, payload.threadId).openedAtMs = payload.openedAtMs;
    },
    threadSeen(state, { payload }: ThreadAction<{ sequence: number }>) {
      const conversation = getOrCreateConversation(state, payload.threadId);
      conversation.seenSequence = Math.max(conversation.seenSequence, payload.sequence);
    },
    receiptAcknowledged(state, { payload }: ThreadAction<{ sequence: number }>) {
      getOrCreateConversation(state, payload.threadId).reportedSequence = payload.sequence;
    },
    threadRemoved(state, { payload: threadId }: PayloadAction<string>) {
      delete state.byThreadId[threadId];
    },
    latestPageLoaded(
      state,
      { payload }: ThreadAction<{ page: MessagePage; knownSequence: number }>,
    ) {
      const conversation = getOrCreateConversation(state, payload.threadId);
      conversation.history = addLatestPage(
        conversation.history,
        payload.page,
        payload.knownSequence,
      );
    },
    olderPageLoaded(state, { payload }: ThreadAction<{ page: MessagePage; cursor: string }>) {
      const conversation = getOrCreateConversation(state, payload.threadId);
      conversation.history = addOlderPage(conversation.history, payload.page, payload.cursor);
    },
    messageReceived(state, { payload: message }: PayloadAction<Message>) {
      const conversation = getOrCreateConversation(state, message.threadId);
      conversation.history = addMessage(conversation.history, message);
    },
    receiptReceived(state, { payload: receipt }: PayloadAction<MessageReadEvent>) {
      const conversation = state.byThreadId[receipt.threadId];
      if (!conversation) return;
      conversation.readSequences = {
        ...conversation.readSequences,
        [receipt.readerRole]: receipt.sequence,
      };
    },
  },
});

export const {
  threadLoaded,
  threadOpened,
  threadSeen,
  receiptAcknowledged,
  threadRemoved,
  latestPageLoaded,
  olderPageLoaded,
  messageReceived,
  receiptReceived,
} = conversationsSlice.actions;
