import { type ReactNode, useEffect, useState } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 220;

function FadingView({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Fades a row in when it mounts with `isNew`. Any other row shows in its first frame. */
export function FadeInView({ isNew, children }: { isNew: boolean; children: ReactNode }) {
  // A recycled row receives another `isNew`, which must not remount its children.
  const [shouldFade] = useState(isNew);
  return shouldFade ? <FadingView>{children}</FadingView> : children;
}

/** Returns the ids that `rows` had on the first render. Rows that arrive later are the new ones. */
export function useInitialIds(rows: readonly { id: string }[]): ReadonlySet<string> {
  const [initialIds] = useState(() => new Set(rows.map(({ id }) => id)));
  return initialIds;
}
