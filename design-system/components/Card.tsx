import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { ScalePressable } from '../motion/ScalePressable';
import { createStyles } from '../theme/theme';
import { radii, spacing, type SpacingName } from '../tokens/metrics';

interface CardProps {
  children: ReactNode;
  gap?: SpacingName;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'sm', onPress, accessibilityLabel, style }: CardProps) {
  const cardStyle = [useStyles().card, { gap: spacing[gap] }, style];
  if (onPress) {
    return (
      <ScalePressable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </ScalePressable>
    );
  }
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
