import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from '../theme/theme';
import { radii } from '../tokens/metrics';

const MAX_SHOWN_COUNT = 99;

/** A count of new items. It renders nothing for zero. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="tab" color="onAccent" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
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
