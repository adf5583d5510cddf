import { useLocalSearchParams } from 'expo-router';

import { NewRecordScreen } from '@/components/history/NewRecordScreen';

export default function NewRecordRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewRecordScreen vehicleId={id} />;
}
