import { StyleSheet } from 'react-native';

import { Column, Icon, type IconName, Row, spacing, Text } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { formatDay, formatTime } from '@/utils/date';
import { joinParts } from '@/utils/text';

import { FailedActions } from './FailedActions';
import { MessageBubble } from './MessageBubble';
import type { DeliveryStatus, TimelineItem } from './timeline';

const STATUS_LABELS: Record<DeliveryStatus, { label: string; icon: IconName }> = {
  pending: { label: 'Pending', icon: 'time-outline' },
  failed: { label: 'Failed', icon: 'alert-circle-outline' },
  sent: { label: 'Sent', icon: 'checkmark' },
  read: { label: 'Read', icon: 'checkmark-done' },
};

interface MessageRowProps {
  item: TimelineItem;
  onOpenPhoto: (uri: string) => void;
  onOpenMenu: (item: TimelineItem) => void;
  onDelete: (clientId: string) => void;
}

export function MessageRow({ item, onOpenPhoto, onOpenMenu, onDelete }: MessageRowProps) {
  const today = useToday();
  const status = item.status && STATUS_LABELS[item.status];
  const statusColor = item.status === 'failed' ? 'error' : 'secondary';

  return (
    <Column gap="xs" align={item.isOwnSide ? 'flex-end' : 'flex-start'} style={styles.row}>
      {item.separatorDate !== null && (
        <Text variant="captionStrong" color="secondary" role="heading" style={styles.separator}>
          {formatDay(item.separatorDate, today)}
        </Text>
      )}
      <MessageBubble item={item} onOpenPhoto={onOpenPhoto} onOpenMenu={onOpenMenu} />
      {(item.captionTime !== null || status) && (
        <Row style={styles.caption}>
          {item.captionTime !== null && (
            <Text variant="caption" color="secondary">
              {joinParts(item.isFromColleague && 'Colleague', formatTime(item.captionTime))}
            </Text>
          )}
          {status && (
            <Row gap="xs">
              <Icon name={status.icon} size={15} color={statusColor} />
              <Text variant="caption" color={statusColor}>
                {status.label}
              </Text>
            </Row>
          )}
        </Row>
      )}
      {item.failure !== null && (
        <FailedActions clientId={item.clientId} failure={item.failure} onDelete={onDelete} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  separator: { alignSelf: 'center', paddingVertical: spacing.sm },
  caption: { paddingBottom: spacing.xs },
});
