import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from '../tokens/metrics';

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A shortcut. Set tiles in a `Row` with `align="stretch"`. */
export function Tile({ icon, label, onPress }: TileProps) {
  return (
    <Card onPress={onPress} gap="md" style={styles.tile}>
      <IconDisc name={icon} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}

interface StatTileProps {
  value: string;
  label: string;
  /** Sets the value smaller, for a price or a date. */
  isCompact?: boolean;
  onPress?: () => void;
}

export function StatTile({ value, label, isCompact, onPress }: StatTileProps) {
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}: ${value}`} gap="xs" style={styles.tile}>
      <Text
        variant={isCompact ? 'subheading' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </Text>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, paddingHorizontal: spacing.md } });
