import { router } from 'expo-router';

import { QueryContent, type QueryState } from '@/components/common/QueryContent';
import { Button, CardsSkeleton, Section } from '@/design-system';
import type { ReviewPage, Workshop } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

import { NoReviewsState } from './NoReviewsState';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { useReviewActions } from './useReviewActions';

interface RecentReviewsSectionProps {
  workshop: Workshop;
  query: QueryState<ReviewPage>;
}

export function RecentReviewsSection({ workshop, query }: RecentReviewsSectionProps) {
  const { handlers, sheets } = useReviewActions(workshop.id);
  return (
    <Section title="Reviews">
      <RatingSummary workshop={workshop} />
      <QueryContent query={query} subject="the reviews" skeleton={<CardsSkeleton count={1} />}>
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 && <NoReviewsState />}
            {items.map((review) => (
              <ReviewCard key={review.id} review={review} {...handlers} />
            ))}
            {nextCursor !== null && (
              <Button
                variant="outline"
                label={`See all ${formatCount(workshop.ratingCount, 'review')}`}
                onPress={() => router.push(`/workshops/${workshop.id}/reviews`)}
              />
            )}
          </>
        )}
      </QueryContent>
      {sheets}
    </Section>
  );
}
