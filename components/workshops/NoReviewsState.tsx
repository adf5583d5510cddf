import { EmptyState } from '@/design-system';

export function NoReviewsState() {
  return (
    <EmptyState
      icon="star-outline"
      title="No reviews yet"
      message="Only motorists who finished a job here can leave one."
    />
  );
}
