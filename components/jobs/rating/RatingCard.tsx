import { Card, Row, Stars, Text } from '@/design-system';
import type { Rating } from '@/services/api/generated';

export function RatingCard({ title, rating }: { title: string; rating: Rating }) {
  return (
    <Card accessibilityLabel={title}>
      <Row wrap justify="space-between">
        <Text variant="label" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        <Stars value={rating.stars} size={20} />
      </Row>
      {rating.comment ? <Text color="secondary">{rating.comment}</Text> : null}
    </Card>
  );
}
