import type { Message, MessagePage, Thread } from '@/services/api/generated';

export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    threadId: 'thread',
    senderId: 'workshop-user',
    senderRole: 'workshop',
    clientId: `client-${sequence}`,
    sequence,
    body: `Message ${sequence}`,
    photoUrl: null,
    sentAt: '2027-03-15T02:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread',
    kind: 'general',
    requestId: null,
    jobId: null,
    motoristId: 'motorist',
    workshopId: 'workshop',
    otherPartyName: 'Bishan Brake Works',
    categoryName: null,
    lastMessageAt: '2027-03-15T02:00:00Z',
    unreadCount: 0,
    otherPartyReadSequence: 0,
    ...overrides,
  };
}

export function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Builds a page as the server gives it: newest first, with a cursor unless it reaches sequence 1. */
export function buildPage(firstSequence: number, lastSequence: number): MessagePage {
  return {
    items: listRange(firstSequence, lastSequence)
      .map((sequence) => buildMessage(sequence))
      .reverse(),
    nextCursor: firstSequence > 1 ? String(firstSequence) : null,
  };
}
