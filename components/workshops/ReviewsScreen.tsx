import { PagedList } from '@/components/common/PagedList';
import { Header, ScreenFrame } from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetWorkshopQuery, useReviewPagesInfiniteQuery } from '@/services/api/workshops';

import { NoReviewsState } from './NoReviewsState';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { useReviewActions } from './useReviewActions';

export function ReviewsScreen({ workshopId }: { workshopId: string }) {
  const { currentData: workshop } = useGetWorkshopQuery({ id: workshopId }, REFETCH_OPTIONS);
  const query = useReviewPagesInfiniteQuery(workshopId, REFETCH_OPTIONS);
  const { handlers, sheets } = useReviewActions(workshopId);
  return (
    <ScreenFrame header={<Header title="Reviews" />}>
      <PagedList
        query={query}
        subject="the reviews"
        header={workshop && <RatingSummary workshop={workshop} />}
        renderItem={(review) => <ReviewCard review={review} {...handlers} />}
        emptyState={<NoReviewsState />}
      />
      {sheets}
    </ScreenFrame>
  );
}
