import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { createStyles, useColors } from '../theme/theme';
import type { ColorName, Tone } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';

/** Hugs its content in a `Row`; in a column, wrap it in one. */
export function PlateChip({ plate }: { plate: string }) {
  return (
    <View style={useStyles().plate}>
      <Text variant="plate">{plate}</Text>
    </View>
  );
}

export function StatusDot({ tone }: { tone: Tone }) {
  return <View style={[useStyles().dot, { backgroundColor: useColors()[tone] }]} />;
}

/** Hugs its content in a `Row`; in a column, wrap it in one. */
export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[`${tone}Fill`] }]}>
      <StatusDot tone={tone} />
      <Text variant="captionStrong" color={tone} style={styles.shrink}>
        {label}
      </Text>
    </View>
  );
}

interface FactProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A small icon with a value, such as a distance or a duration. */
export function Fact({ icon, label, color = 'text' }: FactProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  plate: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.plate,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full },
  shrink: { flexShrink: 1 },
}));
