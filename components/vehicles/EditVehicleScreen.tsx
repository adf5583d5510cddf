import { useUpdateVehicleMutation } from '@/services/api/vehicles';

import { VehicleForm } from './VehicleForm';
import { VehicleLoader } from './VehicleLoader';

const TITLE = 'Edit vehicle';

export function EditVehicleScreen({ vehicleId }: { vehicleId: string }) {
  const [updateVehicle] = useUpdateVehicleMutation();
  return (
    <VehicleLoader vehicleId={vehicleId} title={TITLE}>
      {(vehicle) => (
        <VehicleForm
          title={TITLE}
          vehicle={vehicle}
          onSave={(vehicleInput) => updateVehicle({ id: vehicleId, vehicleInput }).unwrap()}
        />
      )}
    </VehicleLoader>
  );
}
