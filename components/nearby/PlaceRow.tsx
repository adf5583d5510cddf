import { router } from 'expo-router';

import {
  Card,
  Column,
  createStyles,
  Icon,
  IconButton,
  RatingLabel,
  Row,
  ScalePressable,
  sizes,
  spacing,
  Text,
} from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';
import { formatDistance } from '@/utils/distance';

import type { NearbyPlace } from './findNearestPlaces';

interface PlaceRowProps {
  place: NearbyPlace;
  isSelected: boolean;
  onSelect: () => void;
}

/** The pin shows the place on the map. The rest opens directions, or a workshop's profile. */
export function PlaceRow({ place, isSelected, onSelect }: PlaceRowProps) {
  const { name, detail, workshop } = place;
  const styles = useStyles();
  const { openDirections } = useExternalApps();
  const distance = formatDistance(place.distanceKm);
  const action = workshop ? `${name}, Pitkaki workshop` : `Directions to ${name}`;

  function openPlace() {
    onSelect();
    if (workshop) router.push(`/workshops/${workshop.id}`);
    else openDirections(place);
  }

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Row gap="md">
        <IconButton
          icon={isSelected ? 'location' : 'location-outline'}
          variant={isSelected ? 'solid' : 'raised'}
          label={isSelected ? `${name} is shown on the map` : `Show ${name} on the map`}
          onPress={onSelect}
        />
        <ScalePressable
          aria-label={[action, distance, detail].filter(Boolean).join(', ')}
          onPress={openPlace}
          style={styles.body}
        >
          <Column fill>
            <Text variant="label" numberOfLines={3}>
              {name}
            </Text>
            {detail && (
              <Text variant="caption" color="secondary">
                {detail}
              </Text>
            )}
            {workshop && (
              <Row wrap style={styles.workshopFacts}>
                <Text variant="captionStrong" color="brand">
                  On Pitkaki
                </Text>
                <RatingLabel average={workshop.ratingAvg} count={workshop.ratingCount} />
              </Row>
            )}
          </Column>
          <Column align="center" style={styles.distance}>
            <Icon name={workshop ? 'chevron-forward' : 'navigate-outline'} size={18} />
            <Text variant="captionStrong">{distance}</Text>
          </Column>
        </ScalePressable>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: spacing.sm, padding: spacing.md },
  selectedCard: { borderColor: colors.text },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  workshopFacts: { rowGap: 0 },
  distance: { minWidth: sizes.touchTarget },
}));
