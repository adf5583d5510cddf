import { View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from '../motion/ScalePressable';
import { createStyles } from '../theme/theme';
import type { ColorName } from '../tokens/colors';
import { radii, sizes } from '../tokens/metrics';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'solid' | 'plain';
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton(props: IconButtonProps) {
  const { variant = 'raised', badgeCount = 0 } = props;
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={props.label}
      onPress={() => props.onPress()}
      style={[styles.base, styles[variant]]}
    >
      <Icon
        name={props.icon}
        size={22}
        color={props.color ?? (variant === 'solid' ? 'inverse' : 'text')}
      />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </ScalePressable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.raised },
  solid: { backgroundColor: colors.text },
  plain: {},
  badge: { position: 'absolute', top: -2, right: -4 },
}));
