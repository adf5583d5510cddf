import { router } from 'expo-router';

import { getCategoryIcon } from '@/components/common/categoryIcons';
import { Card, Chip, Column, Row, Text } from '@/design-system';

const COMMON_CATEGORIES = [
  { id: 'servicing', label: 'Servicing' },
  { id: 'air-con', label: 'Air-con' },
  { id: 'tyres-and-wheels', label: 'Tyres' },
  { id: 'battery-and-electrical', label: 'Battery' },
];

/** Home's content for a returning motorist with nothing under way. */
export function QuickPostCard() {
  return (
    <Card gap="md">
      <Column gap="xs">
        <Text variant="subheading" role="heading">
          Nothing in the workshop
        </Text>
        <Text variant="caption" color="secondary">
          Due for something? Get quotes before you go.
        </Text>
      </Column>
      <Row wrap>
        {COMMON_CATEGORIES.map(({ id, label }) => (
          <Chip
            key={id}
            icon={getCategoryIcon(id)}
            label={label}
            onPress={() => router.push(`/post?category=${id}`)}
          />
        ))}
      </Row>
    </Card>
  );
}
