import { PagedList } from '@/components/common/PagedList';
import {
  Banner,
  Column,
  EmptyState,
  Header,
  IconButton,
  ScreenFrame,
  SectionLabel,
} from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useRole } from '@/hooks/useUser';
import type { Notification } from '@/services/api/generated';
import { useMarkNotificationsReadMutation } from '@/services/api/notifications';
import { flattenPages } from '@/services/api/paging';
import { formatDay, toDate } from '@/utils/date';

import { NotificationCard } from './NotificationCard';
import { useInbox } from './useInbox';
import { useNotificationPermission } from './useNotificationPermission';
import { useOpenNotification } from './useOpenNotification';

export function InboxScreen() {
  const { query, unreadCount } = useInbox();
  const { status, requestPermission } = useNotificationPermission();
  const openNotification = useOpenNotification();
  const [markRead] = useMarkNotificationsReadMutation();
  const markAllRead = useAction(() => markRead({ notificationReadInput: {} }).unwrap());
  const isWorkshop = useRole() === 'workshop';
  const today = useToday();
  const dates = flattenPages(query.currentData).map(({ createdAt }) => toDate(createdAt));

  function renderRow(notification: Notification, index: number) {
    const date = toDate(notification.createdAt);
    return (
      <Column gap="sm">
        {date !== dates[index - 1] && <SectionLabel>{formatDay(date, today)}</SectionLabel>}
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      </Column>
    );
  }

  const markAllButton = unreadCount > 0 && (
    <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAllRead.run} />
  );
  const permissionBanner = (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={status === 'denied' ? 'Turn on notifications in Settings' : 'Turn on notifications'}
      message="For now, you get updates only while Pitkaki is open."
      onPress={requestPermission}
    />
  );

  return (
    <ScreenFrame header={<Header title="Notifications" action={markAllButton} />}>
      <PagedList
        query={query}
        subject="your notifications"
        header={status && status !== 'granted' ? permissionBanner : undefined}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message={
              isWorkshop
                ? 'New requests, accepted quotes and messages will show here.'
                : 'Quotes, job updates, messages and renewal reminders will show here.'
            }
          />
        }
      />
    </ScreenFrame>
  );
}
