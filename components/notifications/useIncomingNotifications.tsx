import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { toast } from 'sonner-native';

import { useDevice } from '@/hooks/useRuntime';
import { useSocketEvent } from '@/hooks/useSocket';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { Notification } from '@/services/api/generated';
import { notificationsApi } from '@/services/api/notifications';

import { NotificationCard } from './NotificationCard';
import { isOpenThread, parsePushData } from './subject';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';

const BANNER_DURATION_MS = 6000;

/** Announces each notification once, by the system or by a banner, and opens a tapped push. */
export function useIncomingNotifications(): void {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const user = useUser();
  const openNotification = useOpenNotification();
  const { canReceivePushes } = usePushRegistration();

  function showBanner(notification: Notification) {
    // A later banner about the same subject replaces this one.
    const id = notification.subjectId ?? notification.subjectType;
    function handlePress() {
      toast.dismiss(id);
      openNotification(notification);
    }
    toast.custom(<NotificationCard notification={notification} onPress={handlePress} isBanner />, {
      id,
      duration: BANNER_DURATION_MS,
    });
  }

  const refreshInbox = () => void dispatch(notificationsApi.util.invalidateTags(['Notifications']));

  useSocketEvent('notification:new', (notification) => {
    refreshInbox();
    const isMuted = notification.kind === 'new_requests' && !user?.notifyNewRequests;
    if (canReceivePushes || isMuted || isOpenThread(notification, pathname)) return;
    showBanner(notification);
  });

  // Reading a thread marks its notifications read.
  useSocketEvent('message:read', ({ readerRole }) => {
    if (readerRole === user?.role) refreshInbox();
  });

  const shouldShowPush = useEffectEvent(
    (data: unknown) => canReceivePushes && !isOpenThread(parsePushData(data), pathname),
  );
  useEffect(
    () => notifications.filterForegroundPushes((data) => shouldShowPush(data)),
    [notifications],
  );

  const openPush = useEffectEvent((data: unknown) => {
    const link = parsePushData(data);
    if (link) openNotification(link);
  });
  useEffect(() => notifications.subscribeToOpenedPushes((data) => openPush(data)), [notifications]);
}
