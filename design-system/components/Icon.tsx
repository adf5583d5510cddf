import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useColors } from '../theme/theme';
import type { ColorName, Tone } from '../tokens/colors';
import { radii } from '../tokens/metrics';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: Exclude<Tone, 'brand'>;
}

export function IconDisc({ name, size = 40, tone = 'neutral' }: IconDiscProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.full,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Fill`],
      }}
    >
      <Icon name={name} size={size / 2} color={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}
