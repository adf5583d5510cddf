import { useLocalSearchParams } from 'expo-router';

import { PostScreen } from '@/components/requests/post/PostScreen';

export default function PostRoute() {
  const { vehicleId, category, from } = useLocalSearchParams<{
    vehicleId?: string;
    category?: string;
    from?: string;
  }>();
  return <PostScreen vehicleId={vehicleId} category={category} sourceRequestId={from} />;
}
