import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { ScalePressable } from '../motion/ScalePressable';
import { createStyles, useColors } from '../theme/theme';
import type { ColorName } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';

const LABEL_COLORS = {
  primary: 'onAccent',
  solid: 'inverse',
  outline: 'text',
  text: 'text',
  destructive: 'error',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, isCompact, isLoading, isDisabled } = props;
  const colors = useColors();
  const styles = useStyles();
  const labelColor = isDisabled ? 'secondary' : LABEL_COLORS[variant];

  return (
    <ScalePressable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading === true || isDisabled}
      onPress={() => props.onPress()}
      style={[styles.base, styles[isDisabled ? 'disabled' : variant], isCompact && styles.compact]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient
          colors={[colors.primaryStart, colors.primaryEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row style={isLoading && styles.hidden}>
        {icon && <Icon name={icon} color={labelColor} />}
        <Text variant="button" color={labelColor} align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </ScalePressable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.compactControl },
  primary: { backgroundColor: colors.primaryStart },
  solid: { backgroundColor: colors.text },
  outline: { borderWidth: 1, borderColor: colors.placeholder },
  text: {},
  destructive: { backgroundColor: colors.errorFill },
  disabled: { backgroundColor: colors.raised },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
