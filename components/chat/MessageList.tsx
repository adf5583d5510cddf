import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type RefObject, use, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Button, ConfirmSheet, IconButton, spacing, useGutter } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useItemDisclosure } from '@/hooks/useItemDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectConversation } from '@/store/conversations';
import { messageDiscarded } from '@/store/messageQueue';

import { ThreadSyncContext } from './ChatProvider';
import { MessageRow } from './MessageRow';
import type { TimelineItem } from './timeline';
import { useMessageMenu } from './useMessageMenu';

const FOLLOW_NEWEST_MESSAGE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

function isScrolledAway({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;
}

interface MessageListProps {
  threadId: string;
  items: TimelineItem[];
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
}

export function MessageList({ threadId, items, listRef }: MessageListProps) {
  const dispatch = useAppDispatch();
  const gutter = useGutter();
  const threadSync = use(ThreadSyncContext);
  const hasOlderPage = useAppSelector(
    (state) => selectConversation(state, threadId).history.olderCursor !== null,
  );
  const loadOlderPage = useAction(async () => threadSync?.loadOlderPage(threadId));
  const [viewedPhotoUri, setViewedPhotoUri] = useState<string | null>(null);
  const [showsLatestButton, setShowsLatestButton] = useState(false);
  const deletion = useItemDisclosure<string>();
  const messageMenu = useMessageMenu();

  function deleteMessage() {
    if (deletion.item) dispatch(messageDiscarded(deletion.item));
    deletion.close();
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => ((item.photoUrl ?? item.photoReference) ? 'photo' : 'text')}
        renderItem={({ item }) => (
          <MessageRow
            item={item}
            onOpenPhoto={setViewedPhotoUri}
            onOpenMenu={messageMenu.open}
            onDelete={deletion.open}
          />
        )}
        maintainVisibleContentPosition={FOLLOW_NEWEST_MESSAGE}
        onStartReached={loadOlderPage.run}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setShowsLatestButton(isScrolledAway(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: gutter }}
        ListHeaderComponent={
          hasOlderPage ? (
            <Button
              variant="text"
              label="Show earlier messages"
              isLoading={loadOlderPage.isRunning}
              onPress={loadOlderPage.run}
            />
          ) : null
        }
      />
      {showsLatestButton && (
        <View style={styles.latestButton}>
          <IconButton
            variant="solid"
            icon="chevron-down"
            label="Go to the latest message"
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      {viewedPhotoUri !== null && (
        <PhotoViewer uris={[viewedPhotoUri]} onClose={() => setViewedPhotoUri(null)} />
      )}
      {messageMenu.sheets}
      <ConfirmSheet
        {...deletion.sheetProps}
        title="Delete this message?"
        message="It wasn't sent, so only you have seen it."
        confirmLabel="Delete message"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  latestButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.md },
});
