import { useLocalSearchParams } from 'expo-router';

import { EditVehicleScreen } from '@/components/vehicles/EditVehicleScreen';

export default function EditVehicleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditVehicleScreen vehicleId={id} />;
}
