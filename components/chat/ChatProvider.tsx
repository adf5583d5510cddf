import { createContext, type ReactNode, useEffect, useMemo } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useSocket } from '@/hooks/useSocket';
import { useAppSelector } from '@/hooks/useStore';
import { startQueueSender } from '@/services/chat/queueSender';
import { createThreadSync, type ThreadSync } from '@/services/chat/threadSync';

import { useThreadListSync } from './useThreadListSync';

/** Null once the session has ended, while its screens unmount. */
export const ThreadSyncContext = createContext<ThreadSync | null>(null);

/** Sends the queue and keeps threads current for as long as the user is signed in. */
export function ChatProvider({ children }: { children: ReactNode }) {
  const { store, persistor, device } = useRuntime();
  const socket = useSocket();
  const token = useAppSelector((state) => state.session.token);
  const chat = useMemo(() => {
    if (!socket || !token) return null;
    const session = {
      token,
      store,
      socket,
      files: device.files,
      persistState: () => persistor.flush(),
    };
    return { session, threadSync: createThreadSync(session) };
  }, [socket, token, store, device, persistor]);
  const threadSync = chat?.threadSync ?? null;

  useEffect(() => (chat ? startQueueSender(chat.session) : undefined), [chat]);
  useEffect(() => threadSync?.start(), [threadSync]);
  useThreadListSync(threadSync);

  return <ThreadSyncContext value={threadSync}>{children}</ThreadSyncContext>;
}
