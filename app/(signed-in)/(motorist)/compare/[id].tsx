import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/components/requests/compare/CompareScreen';

export default function CompareRoute() {
  const { id, sort } = useLocalSearchParams<{ id: string; sort?: string }>();
  return <CompareScreen id={id} sort={sort} />;
}
