import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Takes the room that a `ScreenFooter` below it moves into when the keyboard opens. */
export function KeyboardSpacer() {
  const { bottom } = useSafeAreaInsets();
  const { height, progress } = useReanimatedKeyboardAnimation();
  // The library reports the keyboard's height as a negative offset.
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -height.get() - bottom * progress.get()),
  }));
  return <Animated.View style={style} />;
}
