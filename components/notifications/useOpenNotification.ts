import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';

import { useMarkNotificationsReadMutation } from '@/services/api/notifications';

import { getSubjectPath, type NotificationLink } from './subject';

/** Returns a function that opens a notification's subject and marks it read. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const sheets = useBottomSheetModal();
  const [markRead] = useMarkNotificationsReadMutation();
  return (link) => {
    // A failure only leaves the notification unread.
    void markRead({ notificationReadInput: { ids: [link.id] } });
    // A sheet is above the navigator, so it would cover the subject.
    sheets.dismissAll();
    const path = getSubjectPath(link);
    // A subject without an id is a tab, which is already at the bottom of the stack.
    if (!link.subjectId && router.canDismiss()) router.dismissAll();
    router.navigate(path);
  };
}
