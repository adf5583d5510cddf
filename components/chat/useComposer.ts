import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { LIMITS } from '@/services/api/limits.generated';
import { draftChanged, messageQueued } from '@/store/messageQueue';
import { countCodePoints, formatCount, formatInteger } from '@/utils/text';

const MAX_BODY_LENGTH = LIMITS.MessageInput.body.maxLength;

function getLengthError(body: string): string | undefined {
  const excessCount = countCodePoints(body) - MAX_BODY_LENGTH;
  if (excessCount <= 0) return undefined;
  return `A message holds ${formatInteger(MAX_BODY_LENGTH)} characters. Remove ${formatCount(excessCount, 'character')}.`;
}

/** Holds a thread's draft and chosen photos, and moves them into the queue. */
export function useComposer(threadId: string, onQueued: () => void) {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const text = useAppSelector((state) => state.messageQueue.drafts[threadId] ?? '');
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const body = text.trim();
  const error = getLengthError(body);
  const canSend = error === undefined && (body !== '' || photoUris.length > 0);

  function setText(nextText: string) {
    dispatch(draftChanged({ threadId, text: nextText }));
  }

  /** Each photo is its own message, and the text goes with the last. */
  function queueMessages(photoReferences: (string | null)[]) {
    photoReferences.forEach((photoReference, index) => {
      const messageBody = index === photoReferences.length - 1 ? body : '';
      dispatch(
        messageQueued({ clientId: randomUUID(), threadId, body: messageBody, photoReference }),
      );
    });
    setText('');
    setPhotoUris([]);
    onQueued();
  }

  const send = useAction(async () => {
    if (!canSend) return;
    queueMessages(
      photoUris.length === 0 ? [null] : await Promise.all(photoUris.map(files.keepPhoto)),
    );
  });

  return { text, setText, photoUris, setPhotoUris, error, canSend, send: send.run };
}
