import { View } from 'react-native';

import { formatCappedCount } from '@/utils/text';

import { Text } from './Text';
import { createStyles } from '../theme/theme';
import { radii } from '../tokens/metrics';

/** A count of new items. It renders nothing for zero. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="tab" color="onAccent" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {formatCappedCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryStart,
  },
}));
