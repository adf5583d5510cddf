import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, IconButton, Row, spacing, Text } from '@/design-system';

import { Photo } from './Photo';

const MAX_ZOOM = 4;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** Called with 1 or -1 after a sideways swipe on an unzoomed photo. */
  onSwipe: (step: number) => void;
}

function ZoomablePhoto({ uri, label, onSwipe }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(Math.min(MAX_ZOOM, Math.max(1, scale.get() * scaleChange)));
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, numberOfPointers }) => {
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
      const isSwipe = numberOfPointers <= 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) onSwipe(-Math.sign(translationX));
    });
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View style={[StyleSheet.absoluteFill, style]}>
        <Photo uri={uri} size="full" label={label} contentFit="contain" style={{ flex: 1 }} />
      </Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  uris: string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows photos full screen for as long as it is mounted. */
export function PhotoViewer({ uris, initialIndex = 0, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const uri = uris[index];
  const position = `${index + 1} of ${uris.length}`;
  const moveBy = (step: number) => setIndex((index + step + uris.length) % uris.length);

  return (
    <Modal aria-label="Photos" animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.canvas} onAccessibilityEscape={onClose}>
        {uri && <ZoomablePhoto key={uri} uri={uri} label={`Photo ${position}`} onSwipe={moveBy} />}
        <View style={[styles.close, { top: insets.top + spacing.md }]}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
        </View>
        {uris.length > 1 && (
          <Row gap="xl" style={[styles.pager, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton icon="chevron-back" label="Previous photo" onPress={() => moveBy(-1)} />
            <Text variant="label" color="onAccent">
              {position}
            </Text>
            <IconButton icon="chevron-forward" label="Next photo" onPress={() => moveBy(1)} />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewerCanvas },
  close: { position: 'absolute', right: spacing.lg },
  pager: { position: 'absolute', alignSelf: 'center' },
}));
