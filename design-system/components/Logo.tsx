import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme/theme';
import { LOGO_PATH } from '../tokens/logo';

/** The app's icon. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.primaryStart, colors.decorationStart, colors.decorationEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, padding: size * 0.15, borderRadius: size * 0.26 }}
    >
      <Svg viewBox="0 0 100 100" width="100%" height="100%">
        <Path d={LOGO_PATH} fill={colors.onAccent} fillRule="evenodd" />
      </Svg>
    </LinearGradient>
  );
}
