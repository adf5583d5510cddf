import { useLocalSearchParams } from 'expo-router';

import { JobScreen } from '@/components/jobs/detail/JobScreen';

export default function JobRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobScreen id={id} />;
}
