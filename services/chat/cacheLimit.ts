import type { Conversation, ConversationsState } from '@/store/conversations';

type Conversations = ConversationsState['byThreadId'];

const MAX_CACHED_THREAD_COUNT = 20;
const MAX_CACHED_MESSAGE_COUNT = 50;
/** At 3 bytes a character this stays under the 2 MB that Android reads for one storage key. */
export const MAX_CACHED_JSON_LENGTH = 400_000;

/** Returns the part of `conversations` that is kept across restarts: the end of each recent thread. */
export function limitConversations(conversations: Conversations): Conversations {
  const recentEntries = Object.entries(conversations)
    .flatMap(([threadId, conversation]) =>
      conversation?.thread ? [{ threadId, conversation }] : [],
    )
    .sort((a, b) => getActivityTimeMs(b.conversation) - getActivityTimeMs(a.conversation))
    .slice(0, MAX_CACHED_THREAD_COUNT);

  const limitedConversations: Conversations = {};
  let jsonLength = 0;
  for (const { threadId, conversation } of recentEntries) {
    const messages = conversation.history.messages.slice(-MAX_CACHED_MESSAGE_COUNT);
    // With no synced range, the first page after a restart replaces these messages and brings a cursor.
    const limited = {
      ...conversation,
      history: { messages, syncedSequence: 0, olderCursor: null },
    };
    jsonLength += JSON.stringify(limited).length;
    if (jsonLength > MAX_CACHED_JSON_LENGTH) break;
    limitedConversations[threadId] = limited;
  }
  return limitedConversations;
}

function getActivityTimeMs({ thread, history, openedAtMs }: Conversation): number {
  const lastMessageAt = history.messages.at(-1)?.sentAt ?? thread?.lastMessageAt;
  return Math.max(openedAtMs, lastMessageAt ? Date.parse(lastMessageAt) : 0);
}
