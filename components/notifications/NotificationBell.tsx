import { router } from 'expo-router';

import { IconButton } from '@/design-system';

import { useInbox } from './useInbox';

export function NotificationBell() {
  const { unreadCount } = useInbox();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
