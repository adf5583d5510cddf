import { useLocalSearchParams } from 'expo-router';

import { ExtraWorkScreen } from '@/components/jobs/extra-work/ExtraWorkScreen';

export default function ExtraWorkRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <ExtraWorkScreen jobId={jobId} />;
}
