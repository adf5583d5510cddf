import { useLocalSearchParams } from 'expo-router';

import { QuoteFormScreen } from '@/components/quoting/QuoteFormScreen';

export default function QuoteRoute() {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <QuoteFormScreen requestId={requestId} />;
}
