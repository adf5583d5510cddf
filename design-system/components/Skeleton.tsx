import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';
import { Row } from './Layout';
import { useColors } from '../theme/theme';
import { radii, spacing } from '../tokens/metrics';

const PULSE_DURATION_MS = 800;

/** Pulses its children and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, style]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 16 }: { width: DimensionValue; height?: number }) {
  const backgroundColor = useColors().strong;
  return <View style={{ width, height, borderRadius: radii.plate, backgroundColor }} />;
}

/** The shape of a list of cards, under a page title with `hasTitle`. */
export function CardsSkeleton({ count = 3, hasTitle }: { count?: number; hasTitle?: boolean }) {
  return (
    <Skeleton>
      {hasTitle && <SkeletonBlock width="35%" height={28} />}
      {hasTitle && <SkeletonBlock width="60%" height={36} />}
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <Row justify="space-between">
            <SkeletonBlock width="30%" height={28} />
            <SkeletonBlock width="25%" height={28} />
          </Row>
          <SkeletonBlock width="65%" />
          <SkeletonBlock width="40%" />
        </Card>
      ))}
    </Skeleton>
  );
}
