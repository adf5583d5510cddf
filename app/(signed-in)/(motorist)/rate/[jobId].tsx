import { useLocalSearchParams } from 'expo-router';

import { RateJobScreen } from '@/components/jobs/rating/RateJobScreen';

export default function RateJobRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <RateJobScreen jobId={jobId} />;
}
