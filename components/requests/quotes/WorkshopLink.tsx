import { router } from 'expo-router';

import { RatingLabel, ScalePressable, sizes, Text } from '@/design-system';
import type { WorkshopSummary } from '@/services/api/generated';

interface WorkshopLinkProps {
  workshop: WorkshopSummary;
  /** Fits half of the screen's width. */
  isCompact?: boolean;
}

/** A workshop's name and rating, which open its profile. */
export function WorkshopLink({ workshop, isCompact }: WorkshopLinkProps) {
  return (
    <ScalePressable
      role="link"
      onPress={() => router.push(`/workshops/${workshop.id}`)}
      style={{ minHeight: sizes.touchTarget, gap: 2 }}
    >
      <Text
        variant={isCompact ? 'button' : 'cardTitle'}
        maxFontSizeMultiplier={isCompact ? 1.4 : undefined}
      >
        {workshop.name}
      </Text>
      <RatingLabel average={workshop.ratingAvg} count={workshop.ratingCount} />
    </ScalePressable>
  );
}
