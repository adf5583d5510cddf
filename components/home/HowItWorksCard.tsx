import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { CarDrawing } from '@/components/common/CarDrawing';
import { Card, Column, IconDisc, radii, Row, spacing, Text, useColors } from '@/design-system';

const STEPS = [
  {
    icon: 'create-outline',
    title: 'Describe it once',
    detail: 'A few words are enough. Photos help.',
  },
  {
    icon: 'pricetags-outline',
    title: 'Compare real quotes',
    detail: 'By price, rating, distance and time.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Pay the price you agreed',
    detail: 'Extra work needs your approval.',
  },
] as const;

/** Home's content before a first repair. */
export function HowItWorksCard() {
  const colors = useColors();
  return (
    <Card gap="md">
      <LinearGradient
        aria-hidden
        colors={[colors.decorationStart, colors.decorationEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.illustration}
      >
        <CarDrawing />
      </LinearGradient>
      <Column gap="xs">
        <Text variant="subheading" role="heading">
          Let workshops come to you
        </Text>
        <Text variant="caption" color="secondary">
          Free to post, with no need to accept.
        </Text>
      </Column>
      {STEPS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md">
          <IconDisc name={icon} />
          <Column fill>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 96, padding: spacing.md, borderRadius: radii.button },
});
