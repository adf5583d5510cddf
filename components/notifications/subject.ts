import { z } from 'zod/v3';

import type { Notification, SubjectType } from '@/services/api/generated';

/** What a row, a banner and a push each know of their notification. */
export type NotificationLink = Pick<Notification, 'id' | 'subjectType' | 'subjectId'>;

const SUBJECT_PATHS: Record<SubjectType, string> = {
  request: '/requests',
  job: '/jobs',
  thread: '/chats',
  vehicle: '/vehicles',
  open_requests: '/requests',
  workshop: '/workshops',
};

const pushDataSchema = z.object({
  notificationId: z.string().uuid(),
  subjectType: z.enum(Object.keys(SUBJECT_PATHS) as [SubjectType, ...SubjectType[]]),
  subjectId: z.string().uuid().optional(),
});

/** Returns null for data that this version of the app cannot open. */
export function parsePushData(data: unknown): NotificationLink | null {
  const parsed = pushDataSchema.safeParse(data).data;
  if (!parsed) return null;
  const { notificationId, subjectType, subjectId = null } = parsed;
  return { id: notificationId, subjectType, subjectId };
}

export function getSubjectPath({ subjectType, subjectId }: NotificationLink): string {
  // A newer server can send a subject type that this version lacks.
  if (!(subjectType in SUBJECT_PATHS)) return '/notifications';
  return subjectId ? `${SUBJECT_PATHS[subjectType]}/${subjectId}` : SUBJECT_PATHS[subjectType];
}

export function isOpenThread(link: NotificationLink | null, pathname: string): boolean {
  return link?.subjectType === 'thread' && getSubjectPath(link) === pathname;
}
