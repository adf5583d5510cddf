import { useClientId } from '@/hooks/useClientId';
import { useCreateVehicleMutation, useUpdateVehicleMutation } from '@/services/api/vehicles';

import { VehicleForm } from './VehicleForm';
import type { ParsedVehicle } from './vehicleSchema';

export function NewVehicleScreen() {
  const id = useClientId();
  const [createVehicle, { isUninitialized: isFirstAttempt }] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();

  async function saveVehicle(values: ParsedVehicle) {
    await createVehicle({ vehicleInput: { ...values, id } }).unwrap();
    // After a lost response, a repeated create returns the stored row without the edits made since.
    if (!isFirstAttempt) await updateVehicle({ id, vehicleInput: values }).unwrap();
  }

  return <VehicleForm title="Add a vehicle" onSave={saveVehicle} />;
}
