import { z } from 'zod/v3';

import type { RepairRequest, Vehicle } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { buildPlateSchema } from '@/utils/plate';
import { buildTextSchema } from '@/utils/validation';

/** The `vehicleId` of a vehicle that the form itself adds. */
export const NEW_VEHICLE_ID = 'new';
export const ANYWHERE_ID = 'anywhere';

export type PostValues = z.infer<ReturnType<typeof buildPostSchema>>;

/** Returns true when the form must ask for the make and model. `vehicle` is undefined for a new one. */
export function needsVehicleDetails(vehicle: Vehicle | undefined): boolean {
  return !vehicle?.make || !vehicle.model;
}

/** Returns the rules for a post about `vehicle`, or about a new vehicle when it is undefined. */
export function buildPostSchema(vehicle: Vehicle | undefined) {
  const minLength = needsVehicleDetails(vehicle) ? 1 : 0;
  return z.object({
    vehicleId: z.string(),
    plate: vehicle ? z.string() : buildPlateSchema(),
    make: buildTextSchema({ ...LIMITS.VehicleInput.make, minLength }, 'Enter the make.'),
    model: buildTextSchema({ ...LIMITS.VehicleInput.model, minLength }, 'Enter the model.'),
    category: z.string().min(1, 'Choose the closest category, or Not sure.'),
    description: buildTextSchema(LIMITS.RequestInput.description),
    photoUrls: z.array(z.string()),
    area: z.string(),
  });
}

export interface PostPresets {
  vehicleId?: string;
  category?: string;
  /** The request that Post again copies. */
  sourceRequest?: RepairRequest;
}

export function getDefaultValues(vehicles: Vehicle[], presets: PostPresets): PostValues {
  const { sourceRequest } = presets;
  // A copy of a deleted vehicle's request offers to add that vehicle again, and never picks another.
  const vehicle = sourceRequest
    ? (vehicles.find(({ id }) => id === sourceRequest.vehicleId) ??
      vehicles.find(({ plate }) => plate === sourceRequest.vehicle.plate))
    : (vehicles.find(({ id }) => id === presets.vehicleId) ?? vehicles[0]);
  const details = vehicle ?? sourceRequest?.vehicle;
  return {
    vehicleId: vehicle?.id ?? NEW_VEHICLE_ID,
    plate: vehicle ? '' : (details?.plate ?? ''),
    make: details?.make ?? '',
    model: details?.model ?? '',
    category: sourceRequest?.category ?? presets.category ?? '',
    description: sourceRequest?.description ?? '',
    photoUrls: sourceRequest?.photoUrls ?? [],
    area: sourceRequest?.area ?? ANYWHERE_ID,
  };
}
