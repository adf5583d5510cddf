import type { ComponentProps } from 'react';

import {
  Card,
  Column,
  createStyles,
  IconDisc,
  Row,
  spacing,
  StatusDot,
  Text,
} from '@/design-system';
import type { Notification, SubjectType } from '@/services/api/generated';
import { formatTime } from '@/utils/date';
import { joinParts } from '@/utils/text';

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

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
  /** A banner is short, and has no time or unread mark. */
  isBanner?: boolean;
}

export function NotificationCard({ notification, onPress, isBanner }: NotificationCardProps) {
  const styles = useStyles();
  const { kind, subjectType, title, body } = notification;
  const isUnread = notification.readAt === null;
  const time = formatTime(notification.createdAt);
  const details = isBanner ? [] : [time, isUnread ? 'Unread' : 'Read'];
  const numberOfLines = isBanner ? 2 : undefined;

  return (
    <Card
      onPress={onPress}
      style={isBanner && styles.banner}
      accessibilityLabel={[title, body, ...details].join(', ')}
    >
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
            <Row gap="xs" style={styles.time}>
              {isUnread && <StatusDot tone="brand" />}
              <Text variant="captionStrong" color={isUnread ? 'brand' : 'secondary'}>
                {joinParts(isUnread && 'New', time)}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    marginHorizontal: spacing.md,
    borderColor: colors.strong,
    backgroundColor: colors.floating,
    boxShadow: `0 12px 32px -10px ${colors.scrim}`,
  },
  time: { marginTop: spacing.sm },
}));
