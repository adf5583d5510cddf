import { View } from 'react-native';

import { type ColorName, radii, useColors } from '@/design-system';

/** Repeats, at a glance, a count that is also written out. `ratio` is from 0 to 1. */
export function RatioBar({ ratio, color }: { ratio: number; color: ColorName }) {
  const colors = useColors();
  const bar = { height: 6, borderRadius: radii.full };
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.strong }]}>
      <View style={[bar, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
