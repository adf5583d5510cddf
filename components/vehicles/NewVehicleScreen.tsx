import { useClientId } from '@/hooks/useClientId';
import { useCreateVehicleMutation } from '@/services/api/vehicles';

import { VehicleForm } from './VehicleForm';

export function NewVehicleScreen() {
  const id = useClientId();
  const [createVehicle] = useCreateVehicleMutation();
  return (
    <VehicleForm
      title="Add a vehicle"
      onSave={(values) => createVehicle({ vehicleInput: { ...values, id } }).unwrap()}
    />
  );
}
