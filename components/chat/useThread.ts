import { useIsFocused } from 'expo-router';
import { use, useEffect, useState } from 'react';

import type { QueryState } from '@/components/common/QueryContent';
import { useIsOffline } from '@/hooks/useConnection';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { Thread } from '@/services/api/generated';
import { selectConversation, selectLastIncomingMessage, threadOpened } from '@/store/conversations';

import { ThreadSyncContext } from './ChatProvider';

/** Keeps an open thread current and marks what is on screen as read. */
export function useThread(threadId: string): QueryState<Thread> {
  const dispatch = useAppDispatch();
  const threadSync = use(ThreadSyncContext);
  const role = useUser()?.role;
  const thread = useAppSelector((state) => selectConversation(state, threadId).thread);
  const isOffline = useIsOffline();
  const isSocketConnected = useAppSelector((state) => state.connection.isSocketConnected);
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const isVisible = useIsFocused() && isInForeground;
  const [error, setError] = useState<unknown>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(
    () => void dispatch(threadOpened({ threadId, openedAtMs: Date.now() })),
    [dispatch, threadId],
  );

  // Each change of the connection may have hidden messages, so each starts a sync.
  useEffect(() => {
    if (isVisible) threadSync?.syncThread(threadId).then(() => setError(undefined), setError);
  }, [threadSync, threadId, isVisible, isOffline, isSocketConnected, retryCount]);

  const lastIncomingSequence = useAppSelector(
    (state) => selectLastIncomingMessage(state, threadId, role)?.sequence,
  );
  const isLoaded = thread !== null;
  useEffect(() => {
    if (isVisible && isLoaded && lastIncomingSequence)
      threadSync?.markRead(threadId, lastIncomingSequence);
  }, [threadSync, threadId, isVisible, isLoaded, lastIncomingSequence]);

  return {
    currentData: thread ?? undefined,
    error,
    isError: error !== undefined,
    refetch() {
      setError(undefined);
      setRetryCount(retryCount + 1);
    },
  };
}
