import { messageReceived } from '@/store/conversations';
import { messageFailed, type QueuedMessage } from '@/store/messageQueue';

import { sendMessage } from './sendMessage';
import { type ChatSession, dispatchInSession, isSessionActive } from './session';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Sends the pending messages one at a time, in order, whenever the socket is connected, until the
 * returned function is called. A message leaves the queue only once the server has stored it.
 */
export function startQueueSender(session: ChatSession): () => void {
  const { store, socket, files } = session;
  let queuedMessages = store.getState().messageQueue.messages;
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendNextMessage() {
    if (isSending || isStopped || !socket.connected || !isSessionActive(session)) return;
    const message = queuedMessages.find(({ failure }) => failure === null);
    if (!message) return;
    clearTimeout(retryTimer);
    void attemptSend(message);
  }

  async function attemptSend(message: QueuedMessage) {
    isSending = true;
    const result = await sendMessage(session, message);
    if (result.status === 'stored') dispatchInSession(session, messageReceived(result.message));
    if (result.status === 'refused') {
      dispatchInSession(
        session,
        messageFailed({ clientId: message.clientId, failure: result.reason }),
      );
    }
    isSending = false;

    if (result.status === 'unconfirmed') {
      retryTimer = setTimeout(sendNextMessage, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      sendNextMessage();
    }
  }

  function handleStoreChange() {
    const previousMessages = queuedMessages;
    queuedMessages = store.getState().messageQueue.messages;
    if (queuedMessages === previousMessages) return;
    const queuedIds = new Set(queuedMessages.map(({ clientId }) => clientId));
    for (const { clientId, photoReference } of previousMessages) {
      if (photoReference && !queuedIds.has(clientId)) files.deleteKeptPhoto(photoReference);
    }
    sendNextMessage();
  }

  const unsubscribe = store.subscribe(handleStoreChange);
  socket.on('connect', sendNextMessage);
  sendNextMessage();
  return () => {
    isStopped = true;
    unsubscribe();
    socket.off('connect', sendNextMessage);
    clearTimeout(retryTimer);
  };
}
