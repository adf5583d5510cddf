import { shallowEqual } from 'react-redux';

import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { Thread } from '@/services/api/generated';
import { selectConversation } from '@/store/conversations';

import { buildTimeline, type TimelineItem } from './timeline';

export function useTimeline(thread: Thread): TimelineItem[] {
  const user = useUser();
  const today = useToday();
  const messages = useAppSelector((state) => selectConversation(state, thread.id).history.messages);
  const otherRole = user?.role === 'motorist' ? 'workshop' : 'motorist';
  const liveReadSequence = useAppSelector(
    (state) => selectConversation(state, thread.id).readSequences[otherRole] ?? 0,
  );
  const queuedMessages = useAppSelector(
    (state) => state.messageQueue.messages.filter(({ threadId }) => threadId === thread.id),
    shallowEqual,
  );
  if (!user) return [];
  const otherPartyReadSequence = Math.max(thread.otherPartyReadSequence, liveReadSequence);
  return buildTimeline({
    messages,
    queuedMessages,
    user,
    otherPartyReadSequence,
    today,
  });
}
