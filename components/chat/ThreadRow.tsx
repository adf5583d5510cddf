import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  type ColorName,
  Column,
  CountBadge,
  Divider,
  Row,
  ScalePressable,
  spacing,
  Text,
} from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { useRole } from '@/hooks/useUser';
import type { Thread } from '@/services/api/generated';
import { selectConversation } from '@/store/conversations';
import { formatTimeOrDay } from '@/utils/date';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

import { buildPreview } from './threadLabels';

const AVATAR_SIZE = 48;

const PREFIX_COLORS = {
  Failed: 'error',
  Pending: 'warning',
  Draft: 'brand',
  You: 'secondary',
} satisfies Record<string, ColorName>;

function useThreadSummary(thread: Thread) {
  const role = useRole();
  const draft = useAppSelector((state) => state.messageQueue.drafts[thread.id]);
  const unsentMessage = useAppSelector((state) => {
    const messages = state.messageQueue.messages.filter(({ threadId }) => threadId === thread.id);
    return messages.find(({ failure }) => failure !== null) ?? messages.at(-1);
  });
  const seenSequence = useAppSelector((state) => selectConversation(state, thread.id).seenSequence);
  // A thread that was read offline has nothing unread, though the server does not know yet.
  const unreadCount = seenSequence >= (thread.lastMessage?.sequence ?? 0) ? 0 : thread.unreadCount;
  return {
    unreadCount,
    preview: buildPreview({ thread: { ...thread, unreadCount }, role, draft, unsentMessage }),
  };
}

export function ThreadRow({ thread }: { thread: Thread }) {
  const { unreadCount, preview } = useThreadSummary(thread);
  const today = useToday();
  const { vehicle, otherPartyName } = thread;
  const isUnread = unreadCount > 0;
  const time = formatTimeOrDay(thread.lastMessageAt, today);
  const subject = joinParts(
    vehicle?.plate,
    vehicle && formatVehicleName(vehicle, ''),
    thread.categoryName,
  );
  const previewLabel = preview.prefix ? `${preview.prefix}: ${preview.text}` : preview.text;

  return (
    <>
      <ScalePressable
        aria-label={joinParts(
          otherPartyName,
          isUnread && `${unreadCount} unread`,
          subject,
          previewLabel,
          time,
        )}
        onPress={() => router.push(`/chats/${thread.id}`)}
      >
        <Row gap="md" style={styles.row}>
          <Avatar name={otherPartyName} size={AVATAR_SIZE} />
          <Column fill>
            <Row>
              <Text fill variant={isUnread ? 'button' : 'label'} numberOfLines={1}>
                {otherPartyName}
              </Text>
              <Text
                variant="caption"
                color={isUnread ? 'brand' : 'secondary'}
                maxFontSizeMultiplier={1.3}
              >
                {time}
              </Text>
            </Row>
            {subject !== '' && (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {subject}
              </Text>
            )}
            <Row>
              <Text
                fill
                variant={isUnread ? 'captionStrong' : 'caption'}
                color={isUnread ? 'text' : 'secondary'}
                numberOfLines={1}
              >
                {preview.prefix && (
                  <Text variant="captionStrong" color={PREFIX_COLORS[preview.prefix]}>
                    {preview.prefix}:{' '}
                  </Text>
                )}
                {preview.text}
              </Text>
              <CountBadge count={unreadCount} />
            </Row>
          </Column>
        </Row>
      </ScalePressable>
      <Column style={styles.divider}>
        <Divider />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  divider: { paddingLeft: AVATAR_SIZE + spacing.md },
});
