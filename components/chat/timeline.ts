import type { Message, User } from '@/services/api/generated';
import type { QueuedMessage } from '@/store/messageQueue';
import { toDate } from '@/utils/date';

/** Messages of one sender that are closer than this share one time caption. */
const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type DeliveryStatus = 'pending' | 'failed' | 'sent' | 'read';

/** One bubble, with the labels around it. */
export interface TimelineItem {
  /** The same before and after the message is stored, so that its row stays mounted. */
  key: string;
  clientId: string;
  /** Null until the server has stored the message. */
  messageId: string | null;
  isOwnSide: boolean;
  isFromColleague: boolean;
  body: string;
  photoUrl: string | null;
  photoReference: string | null;
  /** The Singapore date, on the first message of each day. */
  separatorDate: string | null;
  /** Set on the last message of a group. */
  captionTime: string | null;
  /** Set on each unsent message and on the last stored one of the user's side. */
  status: DeliveryStatus | null;
  failure: string | null;
}

interface TimelineInput {
  messages: Message[];
  queuedMessages: QueuedMessage[];
  user: Pick<User, 'id' | 'role'>;
  otherPartyReadSequence: number;
  today: string;
}

function isSameGroup(message: Message, next: Message | undefined): boolean {
  return (
    next?.senderId === message.senderId &&
    toDate(next.sentAt) === toDate(message.sentAt) &&
    Date.parse(next.sentAt) - Date.parse(message.sentAt) < GROUP_INTERVAL_MS
  );
}

/** Lists the stored messages in the server's order, then the unsent ones in the order they will be sent. */
export function buildTimeline(input: TimelineInput): TimelineItem[] {
  const { messages, queuedMessages, user, otherPartyReadSequence, today } = input;
  const dates = [
    ...messages.map(({ sentAt }) => toDate(sentAt)),
    ...queuedMessages.map(() => today),
  ];
  const getSeparatorDate = (index: number) =>
    dates[index] === dates[index - 1] ? null : (dates[index] ?? null);
  const lastOwnMessage = messages.findLast(({ senderRole }) => senderRole === user.role);
  const receipt = (lastOwnMessage?.sequence ?? 0) <= otherPartyReadSequence ? 'read' : 'sent';

  const storedItems = messages.map((message, index): TimelineItem => ({
    key: `${message.senderId}:${message.clientId}`,
    clientId: message.clientId,
    messageId: message.id,
    isOwnSide: message.senderRole === user.role,
    isFromColleague: message.senderRole === user.role && message.senderId !== user.id,
    body: message.body,
    photoUrl: message.photoUrl,
    photoReference: null,
    separatorDate: getSeparatorDate(index),
    captionTime: isSameGroup(message, messages[index + 1]) ? null : message.sentAt,
    status: message === lastOwnMessage ? receipt : null,
    failure: null,
  }));
  const queuedItems = queuedMessages.map((message, index): TimelineItem => ({
    key: `${user.id}:${message.clientId}`,
    clientId: message.clientId,
    messageId: null,
    isOwnSide: true,
    isFromColleague: false,
    body: message.body,
    photoUrl: null,
    photoReference: message.photoReference,
    separatorDate: getSeparatorDate(messages.length + index),
    captionTime: null,
    status: message.failure === null ? 'pending' : 'failed',
    failure: message.failure,
  }));
  return [...storedItems, ...queuedItems];
}
