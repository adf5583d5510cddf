import { router } from 'expo-router';

import { RatingLabel, ScalePressable, sizes, Text, type TextVariant } from '@/design-system';
import type { WorkshopSummary } from '@/services/api/generated';

interface WorkshopLinkProps {
  workshop: WorkshopSummary;
  variant?: TextVariant;
}

/** A workshop's name and rating, which open its profile. */
export function WorkshopLink({ workshop, variant = 'cardTitle' }: WorkshopLinkProps) {
  return (
    <ScalePressable
      role="link"
      onPress={() => router.push(`/workshops/${workshop.id}`)}
      style={{ minHeight: sizes.touchTarget, gap: 2 }}
    >
      <Text variant={variant}>{workshop.name}</Text>
      <RatingLabel average={workshop.ratingAvg} count={workshop.ratingCount} />
    </ScalePressable>
  );
}
