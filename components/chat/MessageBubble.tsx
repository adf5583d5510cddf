import { Pressable } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { createStyles, radii, ScalePressable, spacing, Text } from '@/design-system';
import { useDevice } from '@/hooks/useRuntime';

import type { TimelineItem } from './timeline';

const PHOTO_WIDTH = 224;
// A screen reader focuses the text, not the bubble that takes the long press.
const MENU_ACTIONS = [{ name: 'openMenu', label: 'Message options' }];

interface MessageBubbleProps {
  item: TimelineItem;
  onOpenPhoto: (uri: string) => void;
  onOpenMenu: (item: TimelineItem) => void;
}

export function MessageBubble({ item, onOpenPhoto, onOpenMenu }: MessageBubbleProps) {
  const styles = useStyles();
  const { files } = useDevice();
  const photoUri = item.photoReference ? files.getKeptPhotoUri(item.photoReference) : item.photoUrl;
  const isUnsent = item.status === 'pending' || item.status === 'failed';
  const openMenu = () => onOpenMenu(item);

  return (
    <Pressable
      accessible={false}
      onLongPress={openMenu}
      testID="message"
      style={[
        styles.bubble,
        item.isOwnSide ? styles.own : styles.incoming,
        isUnsent && styles.unsent,
        photoUri !== null && { width: PHOTO_WIDTH },
      ]}
    >
      {photoUri !== null && (
        <ScalePressable
          aria-label="Open photo"
          onLongPress={openMenu}
          onPress={() => onOpenPhoto(photoUri)}
        >
          <Photo
            uri={photoUri}
            size="thumbnail"
            label="Photo"
            contentFit="cover"
            style={styles.photo}
          />
        </ScalePressable>
      )}
      {item.body !== '' && (
        <Text
          color={item.isOwnSide ? 'inverse' : 'text'}
          style={styles.body}
          accessibilityActions={MENU_ACTIONS}
          onAccessibilityAction={openMenu}
        >
          {item.body}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { maxWidth: '82%', borderRadius: radii.bubble, overflow: 'hidden' },
  own: { borderBottomRightRadius: radii.bubbleTail, backgroundColor: colors.text },
  incoming: { borderBottomLeftRadius: radii.bubbleTail, backgroundColor: colors.strong },
  unsent: { backgroundColor: colors.secondary },
  // A fixed shape keeps the list from jumping when the photo loads.
  photo: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.strong },
  body: { paddingHorizontal: 14, paddingVertical: spacing.sm + 1 },
}));
