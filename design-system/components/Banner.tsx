import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { ScalePressable } from '../motion/ScalePressable';
import { useColors } from '../theme/theme';
import type { Tone } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  /** Without `title`, the banner is slim. */
  message?: string;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Fill`];
  const content = (
    <Row gap="md" style={[styles.banner, !title && styles.slim, { backgroundColor }]}>
      <Icon name={icon} size={title ? 22 : 18} color={tone} />
      <Column fill>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </Row>
  );
  return onPress ? <ScalePressable onPress={() => onPress()}>{content}</ScalePressable> : content;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  slim: { paddingVertical: spacing.sm },
});
