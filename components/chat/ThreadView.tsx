import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';

import { useBlock } from '@/components/moderation/useBlock';
import { Banner, Divider, ScreenFooter, ScreenFrame, spacing, useGutter } from '@/design-system';
import { useIsOffline } from '@/hooks/useConnection';
import { useRole } from '@/hooks/useUser';
import type { Thread } from '@/services/api/generated';

import { BlockedNotice } from './BlockedNotice';
import { Composer } from './Composer';
import { KeyboardSpacer } from './KeyboardSpacer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { ThreadIntro } from './ThreadIntro';
import { getOtherPartyId } from './threadLabels';
import type { TimelineItem } from './timeline';
import { useTimeline } from './useTimeline';

interface ThreadViewProps {
  thread: Thread;
  /** The last attempt to fetch new messages failed. */
  isOutdated: boolean;
  onRefresh: () => void;
}

export function ThreadView({ thread, isOutdated, onRefresh }: ThreadViewProps) {
  const items = useTimeline(thread);
  const block = useBlock(getOtherPartyId(thread, useRole()));
  const isOffline = useIsOffline();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const bannerPadding = { paddingHorizontal: useGutter(), paddingBottom: spacing.md };

  return (
    <ScreenFrame hidesOfflineBanner header={<ThreadHeader thread={thread} block={block} />}>
      <Divider />
      {items.length === 0 ? (
        <ThreadIntro thread={thread} />
      ) : (
        <MessageList threadId={thread.id} items={items} listRef={listRef} />
      )}
      {(isOffline || isOutdated) && (
        <View style={bannerPadding}>
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={
              isOffline
                ? "You're offline. We'll send your messages when you reconnect."
                : "Couldn't check for new messages. Tap to try again."
            }
            onPress={isOffline ? undefined : onRefresh}
          />
        </View>
      )}
      <KeyboardSpacer />
      <ScreenFooter>
        {block ? (
          <BlockedNotice block={block} />
        ) : (
          <Composer
            threadId={thread.id}
            onQueued={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}
