import { useEffect } from 'react';

import { useSocketEvent } from '@/hooks/useSocket';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { baseApi, REFETCH_OPTIONS } from '@/services/api/base';
import { useThreadPagesInfiniteQuery } from '@/services/api/chat';
import type { ThreadKind } from '@/services/api/generated';
import type { ThreadSync } from '@/services/chat/threadSync';

/** Of each kind. Together they fill the offline cache. */
const PREFETCHED_THREAD_COUNT = 10;

const invalidateLists = () => baseApi.util.invalidateTags(['Threads', 'UnreadCounts']);

function useThreadPrefetch(threadSync: ThreadSync | null, kind: ThreadKind) {
  const { data, fulfilledTimeStamp } = useThreadPagesInfiniteQuery(kind, {
    ...REFETCH_OPTIONS,
    skip: !threadSync,
  });
  const threads = data?.pages[0]?.items;
  // fulfilledTimeStamp repeats a failed prefetch when a refetch brings the same rows.
  useEffect(() => {
    if (threads) threadSync?.cacheThreads(threads.slice(0, PREFETCHED_THREAD_COUNT));
  }, [threadSync, threads, fulfilledTimeStamp]);
}

/** Keeps both thread lists and the unread counts current, and the most recent threads cached. */
export function useThreadListSync(threadSync: ThreadSync | null): void {
  const dispatch = useAppDispatch();
  const role = useUser()?.role;
  useThreadPrefetch(threadSync, 'job');
  useThreadPrefetch(threadSync, 'general');

  useSocketEvent('message:new', () => dispatch(invalidateLists()));
  useSocketEvent('workshop:updated', () => dispatch(invalidateLists()));
  useSocketEvent('job:updated', () => dispatch(baseApi.util.invalidateTags(['Threads'])));
  useSocketEvent('message:read', ({ readerRole }) => {
    if (readerRole === role) dispatch(invalidateLists());
  });
}
