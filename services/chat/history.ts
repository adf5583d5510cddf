import type { Message, MessagePage } from '@/services/api/generated';

/** The loaded messages of one thread. */
export interface History {
  /** Ordered by sequence, each once. */
  messages: Message[];
  /** No message is missing from the oldest loaded one up to this sequence. 0 before the first page. */
  syncedSequence: number;
  /** The cursor of the page before the oldest loaded message; null when there is none. */
  olderCursor: string | null;
}

export const emptyHistory: History = { messages: [], syncedSequence: 0, olderCursor: null };

export function getLastSequence(history: History): number {
  return history.messages.at(-1)?.sequence ?? 0;
}

/** Reports whether a message may be missing before the newest loaded one. */
export function hasGap(history: History): boolean {
  return history.syncedSequence < getLastSequence(history);
}

/** Adds a message from an ack or a `message:new` event. These arrive in any order, and often both. */
export function addMessage(history: History, message: Message): History {
  const isKnown =
    message.sequence <= history.syncedSequence ||
    history.messages.some(({ sequence }) => sequence === message.sequence);
  if (isKnown) return history;
  const messages = [...history.messages, message].sort((a, b) => a.sequence - b.sequence);
  return {
    ...history,
    messages,
    syncedSequence: advanceSequence(history.syncedSequence, messages),
  };
}

/**
 * Merges a thread's newest page, which replaces the range that it covers. `knownSequence` is the last
 * loaded sequence when the page was requested: a message up to it that the page lacks was deleted.
 */
export function addLatestPage(history: History, page: MessagePage, knownSequence: number): History {
  const pageMessages = [...page.items].reverse();
  const firstSequence = pageMessages[0]?.sequence ?? 0;
  const coveredSequence = Math.max(pageMessages.at(-1)?.sequence ?? 0, knownSequence);
  // Older messages that do not reach the page are dropped, so that scrolling up never skips any.
  const olderMessages =
    page.nextCursor !== null && firstSequence <= history.syncedSequence + 1
      ? history.messages.filter(({ sequence }) => sequence < firstSequence)
      : [];
  const newerMessages = history.messages.filter(({ sequence }) => sequence > coveredSequence);
  return {
    messages: [...olderMessages, ...pageMessages, ...newerMessages],
    syncedSequence: advanceSequence(coveredSequence, newerMessages),
    olderCursor: olderMessages.length > 0 ? history.olderCursor : page.nextCursor,
  };
}

/** Prepends the page that was requested with `cursor`, unless the history has been replaced since. */
export function addOlderPage(history: History, page: MessagePage, cursor: string): History {
  if (history.olderCursor !== cursor) return history;
  const messages = [...[...page.items].reverse(), ...history.messages];
  return { ...history, messages, olderCursor: page.nextCursor };
}

/** Returns the end of the unbroken run of `messages` that follows `startSequence`. */
function advanceSequence(startSequence: number, messages: Message[]): number {
  return messages.reduce(
    (endSequence, { sequence }) => (sequence === endSequence + 1 ? sequence : endSequence),
    startSequence,
  );
}
