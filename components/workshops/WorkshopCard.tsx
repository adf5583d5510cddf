import { router } from 'expo-router';

import { Avatar, Card, Column, Fact, Icon, RatingLabel, Row, spacing, Text } from '@/design-system';
import type { Workshop } from '@/services/api/generated';
import { calculateDistanceKm, type Coordinates, formatDistance } from '@/utils/distance';
import { joinParts } from '@/utils/text';

import { OpeningStatusLabel } from './OpeningStatusLabel';
import { useServices } from './useServices';

const MAX_NAMED_SERVICES = 3;

interface WorkshopCardProps {
  workshop: Workshop;
  /** Where the distance is measured from. Without it the card shows none. */
  origin: Coordinates | null | undefined;
}

export function WorkshopCard({ workshop, origin }: WorkshopCardProps) {
  const services = useServices().filter(({ id }) => workshop.services.includes(id));
  const serviceNames = services.slice(0, MAX_NAMED_SERVICES).map(({ name }) => name);
  const unnamedCount = services.length - serviceNames.length;

  return (
    <Card onPress={() => router.push(`/workshops/${workshop.id}`)}>
      <Row gap="md">
        <Avatar name={workshop.name} />
        <Column fill>
          <Text variant="cardTitle">{workshop.name}</Text>
          <RatingLabel average={workshop.ratingAvg} count={workshop.ratingCount} />
        </Column>
        {workshop.isFavourite && (
          <Column role="img" aria-label="Favourite">
            <Icon name="heart" color="brand" />
          </Column>
        )}
      </Row>
      <Text variant="caption" color="secondary">
        {joinParts(...serviceNames, unnamedCount > 0 && `${unnamedCount}\u00a0more`)}
      </Text>
      <Row wrap gap="xs" style={{ columnGap: spacing.lg }}>
        {origin ? (
          <Fact
            icon="navigate-outline"
            label={formatDistance(calculateDistanceKm(origin, workshop))}
          />
        ) : (
          <Fact icon="location-outline" label={workshop.address} />
        )}
        <OpeningStatusLabel openingHours={workshop.openingHours} />
      </Row>
    </Card>
  );
}
