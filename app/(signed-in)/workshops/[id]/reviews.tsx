import { useLocalSearchParams } from 'expo-router';

import { ReviewsScreen } from '@/components/workshops/ReviewsScreen';

export default function ReviewsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewsScreen workshopId={id} />;
}
