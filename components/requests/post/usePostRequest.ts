import { toast } from 'sonner-native';

import { toVehicleInput } from '@/components/vehicles/vehicleSchema';
import { useClientId } from '@/hooks/useClientId';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useUploadPhotos } from '@/hooks/useUploadPhotos';
import type { RepairRequest, Vehicle } from '@/services/api/generated';
import { useCreateRequestMutation } from '@/services/api/repairs';
import { useCreateVehicleMutation, useUpdateVehicleMutation } from '@/services/api/vehicles';
import { isInSingapore } from '@/utils/distance';
import { isStoredAsSent } from '@/utils/retry';

import { needsVehicleDetails, NEW_VEHICLE_ID, type PostValues } from './postValues';

/** Returns a function that saves the form's vehicle and photos, then posts the request. */
export function usePostRequest(
  vehicles: Vehicle[],
): (values: PostValues) => Promise<RepairRequest> {
  const requestId = useClientId();
  const { position } = useDevicePosition(false);
  const uploadPhotos = useUploadPhotos();
  const [createVehicle] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const [createRequest] = useCreateRequestMutation();

  async function saveVehicle({ vehicleId, plate, make, model }: PostValues): Promise<Vehicle> {
    const isNew = vehicleId === NEW_VEHICLE_ID;
    // Matching by plate finds the vehicle that an earlier, failed attempt has already added.
    const vehicle = vehicles.find((saved) =>
      isNew ? saved.plate === plate : saved.id === vehicleId,
    );
    if (!vehicle) return createVehicle({ vehicleInput: { plate, make, model } }).unwrap();
    if (!isNew && !needsVehicleDetails(vehicle)) return vehicle;
    const vehicleInput = { ...toVehicleInput(vehicle), make, model };
    return updateVehicle({ id: vehicle.id, vehicleInput }).unwrap();
  }

  return async (values) => {
    const photoUrls = await uploadPhotos(values.photoUrls);
    const vehicle = await saveVehicle(values);
    const { category, description, area } = values;
    const problem = {
      id: requestId,
      vehicleId: vehicle.id,
      category,
      description,
      area,
      photoUrls,
    };
    const coordinates = position && isInSingapore(position) ? position : {};
    const request = await createRequest({ requestInput: { ...problem, ...coordinates } }).unwrap();
    if (!isStoredAsSent(request, problem)) {
      toast.warning('Your request was already posted', {
        description: 'To make your changes, cancel it and post again.',
      });
    }
    return request;
  };
}
