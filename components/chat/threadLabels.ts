import type { IconName } from '@/design-system';
import type { Role, Thread } from '@/services/api/generated';
import type { QueuedMessage } from '@/store/messageQueue';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

/** Formats "SGX1234A · Brakes", with the make and model where the plate is not shown. */
export function formatSubject({ vehicle, categoryName }: Thread): string {
  return joinParts(vehicle && (vehicle.plate ?? formatVehicleName(vehicle, '')), categoryName);
}

/** Returns the id by which the user's side blocks the other. */
export function getOtherPartyId(thread: Thread, role: Role): string {
  return role === 'motorist' ? thread.workshopId : thread.motoristId;
}

interface ThreadLink {
  title: string;
  icon: IconName;
  path: string;
}

/** Lists the screens that a thread is about, the most specific first. */
export function listThreadLinks(thread: Thread, role: Role): ThreadLink[] {
  const links: ThreadLink[] = [];
  if (thread.jobId) {
    links.push({ title: 'View job', icon: 'construct-outline', path: `/jobs/${thread.jobId}` });
  } else if (thread.requestId) {
    links.push({
      title: 'View request',
      icon: 'document-text-outline',
      path: `/requests/${thread.requestId}`,
    });
  }
  if (role === 'motorist') {
    links.push({
      title: 'View workshop',
      icon: 'storefront-outline',
      path: `/workshops/${thread.workshopId}`,
    });
  }
  return links;
}

interface PreviewInput {
  thread: Thread;
  role: Role;
  draft: string | undefined;
  /** The thread's first failed message, or else its last pending one. */
  unsentMessage: QueuedMessage | undefined;
}

interface Preview {
  text: string;
  prefix?: 'Failed' | 'Pending' | 'Draft' | 'You';
}

function formatBody(body: string): string {
  return body.replace(/\s+/g, ' ').trim() || 'Photo';
}

/** Chooses the line under a thread's name. What the user has yet to send comes before the last message. */
export function buildPreview({ thread, role, draft, unsentMessage }: PreviewInput): Preview {
  const { lastMessage } = thread;
  if (unsentMessage) {
    return {
      prefix: unsentMessage.failure === null ? 'Pending' : 'Failed',
      text: formatBody(unsentMessage.body),
    };
  }
  if (draft?.trim() && thread.unreadCount === 0)
    return { prefix: 'Draft', text: formatBody(draft) };
  if (!lastMessage) return { text: 'No messages yet' };
  return {
    prefix: lastMessage.senderRole === role ? 'You' : undefined,
    text: formatBody(lastMessage.body),
  };
}
