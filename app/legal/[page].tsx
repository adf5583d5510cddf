import { useLocalSearchParams } from 'expo-router';

import { LegalScreen } from '@/components/legal/LegalScreen';

export default function LegalRoute() {
  const { page } = useLocalSearchParams<{ page: string }>();
  return <LegalScreen page={page} />;
}
