import type { QueuedMessage } from '@/store/messageQueue';

import { type ChatSession, isSessionActive, UNTRACKED } from './session';
import { getErrorResponse } from '../api/errors';
import type { Message } from '../api/generated';
import { uploadsApi } from '../api/uploads';
import type { MessageAck } from '../realtime/socket';

/** Longer than the server's own timeout of 10 seconds. */
const ACK_TIMEOUT_MS = 15_000;
/** Error codes that say nothing about the message itself. */
const RETRYABLE_CODES = ['unavailable', 'signed_out'];

type SendResult =
  | { status: 'stored'; message: Message }
  | { status: 'refused'; reason: string }
  /** The server may or may not have the message. It ignores a repeated clientId, so a resend is safe. */
  | { status: 'unconfirmed' };

const UNCONFIRMED: SendResult = { status: 'unconfirmed' };

/** Makes one attempt to upload a queued message's photo and send the message. */
export async function sendMessage(
  session: ChatSession,
  message: QueuedMessage,
): Promise<SendResult> {
  const { threadId, clientId, body, photoReference } = message;
  await session.persistState();

  let photoUrl: string | null = null;
  if (photoReference !== null && isSessionActive(session)) {
    const uri = session.files.getKeptPhotoUri(photoReference);
    const { data, error } = await session.store.dispatch(
      uploadsApi.endpoints.uploadPhoto.initiate(uri, UNTRACKED),
    );
    if (error) {
      // Only a failure to read the file has no status.
      if (!('status' in error))
        return { status: 'refused', reason: "Couldn't read this photo. Add it again." };
      return classifyAck({ error: getErrorResponse(error) });
    }
    photoUrl = data.url;
  }

  if (!isSessionActive(session) || !session.socket.connected) return UNCONFIRMED;
  return session.socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck('message:send', { threadId, clientId, body, photoUrl })
    .then(classifyAck, () => UNCONFIRMED);
}

function classifyAck({ message, error }: MessageAck): SendResult {
  if (message) return { status: 'stored', message };
  if (!error || RETRYABLE_CODES.includes(error.code)) return UNCONFIRMED;
  return { status: 'refused', reason: error.message };
}
