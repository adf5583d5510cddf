import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, createStyles, radii, Row, Text } from '@/design-system';

const BADGE_SIZE = 32;

interface AccidentStepProps {
  number: number;
  title: string;
  description: string;
  children?: ReactNode;
}

export function AccidentStep({ number, title, description, children }: AccidentStepProps) {
  return (
    <Card gap="md">
      <Column gap="sm">
        <Row gap="md">
          <View style={useStyles().badge}>
            <Text variant="button" color="inverse" maxFontSizeMultiplier={1.3}>
              {number}
            </Text>
          </View>
          <Text fill variant="cardTitle" role="heading">
            {title}
          </Text>
        </Row>
        <Text color="secondary">{description}</Text>
      </Column>
      {children}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
