import { useLocalSearchParams } from 'expo-router';

import { EditRecordScreen } from '@/components/history/EditRecordScreen';

export default function EditRecordRoute() {
  const { id, recordId } = useLocalSearchParams<{ id: string; recordId: string }>();
  return <EditRecordScreen vehicleId={id} recordId={recordId} />;
}
