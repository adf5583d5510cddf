import type { ComponentProps } from 'react';

import { Card, Column, IconDisc, Row, StatusDot, Text } from '@/design-system';
import type { Notification, SubjectType } from '@/services/api/generated';
import { formatTime } from '@/utils/date';

type IconStyle = Pick<ComponentProps<typeof IconDisc>, 'name' | 'tone'>;

const SUBJECT_ICONS: Record<SubjectType, IconStyle> = {
  request: { name: 'pricetag-outline' },
  job: { name: 'construct-outline' },
  thread: { name: 'chatbubble-outline' },
  vehicle: { name: 'alarm-outline', tone: 'warning' },
  open_requests: { name: 'megaphone-outline' },
  workshop: { name: 'storefront-outline', tone: 'success' },
};

/** The kinds that stand out from their subject's other notifications. */
const KIND_ICONS: Partial<Record<string, IconStyle>> = {
  quote_accepted: { name: 'checkmark-circle-outline', tone: 'success' },
  job_ready: { name: 'key-outline', tone: 'success' },
  job_cancelled: { name: 'close-circle-outline' },
  change_order_proposed: { name: 'add-circle-outline', tone: 'warning' },
  request_expired: { name: 'time-outline' },
};

interface NotificationCardProps extends Pick<ComponentProps<typeof Card>, 'onPress' | 'style'> {
  notification: Notification;
  /** A banner is short, and has no time or unread mark. */
  isBanner?: boolean;
}

export function NotificationCard({ notification, isBanner, ...cardProps }: NotificationCardProps) {
  const { kind, subjectType, title, body } = notification;
  const isUnread = notification.readAt === null;
  const time = formatTime(notification.createdAt);
  const details = isBanner ? [] : [time, isUnread ? 'Unread' : 'Read'];
  const numberOfLines = isBanner ? 2 : undefined;

  return (
    <Card {...cardProps} accessibilityLabel={[title, body, ...details].join(', ')}>
      <Row gap="md" align="flex-start">
        <IconDisc {...(KIND_ICONS[kind] ?? SUBJECT_ICONS[subjectType])} />
        <Column fill>
          <Text
            variant={isUnread ? 'button' : 'label'}
            color={isUnread ? 'text' : 'secondary'}
            numberOfLines={numberOfLines}
          >
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={numberOfLines}>
            {body}
          </Text>
          {!isBanner && (
            <Row gap="xs">
              {isUnread && <StatusDot tone="brand" />}
              <Text variant="caption" color={isUnread ? 'brand' : 'secondary'}>
                {time}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
