import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { CarDrawing } from '@/components/common/CarDrawing';
import { Card, Column, Icon, radii, Row, spacing, Text, useColors } from '@/design-system';

const ILLUSTRATED_QUOTES = [
  { name: 'Bishan Brake Works', facts: '4.9 · 1.2 km', price: 'S$250', side: 'flex-start' },
  { name: 'Eastside Auto', facts: '4.6 · 3.8 km', price: 'S$285', side: 'flex-end' },
] as const;

/** An illustration of two quotes over a car. It takes the screen's free height. */
export function WelcomeHero() {
  const colors = useColors();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.decorationStart, colors.decorationEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      {ILLUSTRATED_QUOTES.map(({ name, facts, price, side }) => (
        <Card key={name} style={[styles.quote, { alignSelf: side }]}>
          <Row>
            <Column fill>
              <Text variant="captionStrong" allowFontScaling={false} numberOfLines={1}>
                {name}
              </Text>
              <Row gap="xs">
                <Icon name="star" size={14} color="star" />
                <Text variant="caption" color="secondary" allowFontScaling={false}>
                  {facts}
                </Text>
              </Row>
            </Column>
            <Text variant="cardTitle" allowFontScaling={false}>
              {price}
            </Text>
          </Row>
        </Card>
      ))}
      <View style={styles.car}>
        <View style={StyleSheet.absoluteFill}>
          <CarDrawing />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  quote: { width: '88%', maxWidth: 280, paddingVertical: spacing.md },
  car: { flexGrow: 1, minHeight: 40, maxHeight: 128 },
});
