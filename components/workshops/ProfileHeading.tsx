import { Avatar, Column, Fact, RatingLabel, Row, spacing, Text } from '@/design-system';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import type { Workshop } from '@/services/api/generated';
import { calculateDistanceKm, formatDistance } from '@/utils/distance';

import { OpeningStatusLabel } from './OpeningStatusLabel';

export function ProfileHeading({ workshop }: { workshop: Workshop }) {
  const { position } = useDevicePosition(false);
  return (
    <Column gap="sm" align="center">
      <Avatar name={workshop.name} size={72} />
      <Text variant="heading" align="center" role="heading">
        {workshop.name}
      </Text>
      <Row wrap gap="xs" justify="center" style={{ columnGap: spacing.lg }}>
        <RatingLabel average={workshop.ratingAvg} count={workshop.ratingCount} />
        {position && (
          <Fact
            icon="navigate-outline"
            label={formatDistance(calculateDistanceKm(position, workshop))}
          />
        )}
        {workshop.approved && <OpeningStatusLabel openingHours={workshop.openingHours} />}
      </Row>
    </Column>
  );
}
