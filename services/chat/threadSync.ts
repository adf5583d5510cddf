import {
  latestPageLoaded,
  messageReceived,
  olderPageLoaded,
  receiptAcknowledged,
  receiptReceived,
  selectConversation,
  threadLoaded,
  threadRemoved,
  threadSeen,
} from '@/store/conversations';

import { getLastSequence, hasGap } from './history';
import { type ChatSession, dispatchInSession, isSessionActive, UNTRACKED } from './session';
import { chatApi } from '../api/chat';
import { getErrorCode } from '../api/errors';
import type { Message, Thread } from '../api/generated';
import type { MessageReadEvent } from '../realtime/socket';

export type ThreadSync = ReturnType<typeof createThreadSync>;

/** Keeps the stored conversations equal to the server's, from socket events and by fetching what they miss. */
export function createThreadSync(session: ChatSession) {
  const { store, socket } = session;
  const runningSyncs = new Map<string, Promise<void>>();
  const outdatedThreadIds = new Set<string>();

  function getConversation(threadId: string) {
    return selectConversation(store.getState(), threadId);
  }

  function fetchPage(threadId: string, cursor?: string) {
    return store
      .dispatch(chatApi.endpoints.loadMessages.initiate({ threadId, cursor }, UNTRACKED))
      .unwrap();
  }

  async function loadLatestPage(threadId: string) {
    const knownSequence = getLastSequence(getConversation(threadId).history);
    const [thread, page] = await Promise.all([
      store.dispatch(chatApi.endpoints.loadThread.initiate(threadId, UNTRACKED)).unwrap(),
      fetchPage(threadId),
    ]);
    dispatchInSession(session, latestPageLoaded({ threadId, page, knownSequence }));
    dispatchInSession(session, threadLoaded(thread));
  }

  async function runSync(threadId: string) {
    try {
      do {
        outdatedThreadIds.delete(threadId);
        await loadLatestPage(threadId).catch((error: unknown) => {
          // A load that was asked for since, such as by a reconnect, may still succeed.
          if (!outdatedThreadIds.has(threadId)) throw error;
        });
      } while (outdatedThreadIds.has(threadId) && isSessionActive(session));
    } catch (error) {
      if (getErrorCode(error) === 'not_found') dispatchInSession(session, threadRemoved(threadId));
      throw error;
    } finally {
      runningSyncs.delete(threadId);
    }
  }

  /** Loads a thread and its newest page. Calls made during one load share a single further load. */
  function syncThread(threadId: string): Promise<void> {
    outdatedThreadIds.add(threadId);
    const sync = runningSyncs.get(threadId) ?? runSync(threadId);
    runningSyncs.set(threadId, sync);
    return sync;
  }

  /** A failure needs no handling: the thread is synced again when it is opened. */
  function syncInBackground(threadId: string) {
    syncThread(threadId).catch(() => undefined);
  }

  async function loadOlderPage(threadId: string) {
    const cursor = getConversation(threadId).history.olderCursor;
    if (cursor === null) return;
    const page = await fetchPage(threadId, cursor);
    dispatchInSession(session, olderPageLoaded({ threadId, cursor, page }));
  }

  /** Stores listed threads, and fetches the messages of those that have changed, for reading offline. */
  function cacheThreads(threads: Thread[]) {
    for (const thread of threads) {
      const { thread: storedThread, history } = getConversation(thread.id);
      if (thread.lastMessage?.id !== history.messages.at(-1)?.id) syncInBackground(thread.id);
      else if (thread !== storedThread) dispatchInSession(session, threadLoaded(thread));
    }
  }

  /** Records that the user has seen the thread up to `sequence`, and tells the server when it can. */
  function markRead(threadId: string, sequence: number) {
    if (sequence > getConversation(threadId).seenSequence) {
      dispatchInSession(session, threadSeen({ threadId, sequence }));
    }
    sendReceipt(threadId);
  }

  function sendReceipt(threadId: string) {
    const { seenSequence: sequence, reportedSequence } = getConversation(threadId);
    if (sequence <= reportedSequence || !socket.connected) return;
    socket.emit('message:read', { threadId, sequence }, ({ error }) => {
      if (!error) dispatchInSession(session, receiptAcknowledged({ threadId, sequence }));
    });
  }

  function sendMissingReceipts() {
    Object.keys(store.getState().conversations.byThreadId).forEach(sendReceipt);
  }

  /** A thread that is gone is in no list, so only this sync removes it, with its failed messages. */
  function syncThreadsWithFailures() {
    const { messages } = store.getState().messageQueue;
    const failedMessages = messages.filter(({ failure }) => failure !== null);
    new Set(failedMessages.map(({ threadId }) => threadId)).forEach(syncInBackground);
  }

  function handleConnect() {
    sendMissingReceipts();
    syncThreadsWithFailures();
  }

  function handleMessage(message: Message) {
    dispatchInSession(session, messageReceived(message));
    const { thread, history } = getConversation(message.threadId);
    if (thread === null || hasGap(history)) syncInBackground(message.threadId);
  }

  function handleReceipt(receipt: MessageReadEvent) {
    dispatchInSession(session, receiptReceived(receipt));
  }

  /** Follows the socket until the returned function is called. */
  function start(): () => void {
    socket
      .on('connect', handleConnect)
      .on('message:new', handleMessage)
      .on('message:read', handleReceipt);
    if (socket.connected) handleConnect();
    return () => {
      socket
        .off('connect', handleConnect)
        .off('message:new', handleMessage)
        .off('message:read', handleReceipt);
    };
  }

  return { start, syncThread, loadOlderPage, cacheThreads, markRead };
}
