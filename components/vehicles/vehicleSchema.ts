import { z } from 'zod/v3';

import type { Vehicle, VehicleInput } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { buildPlateSchema } from '@/utils/plate';
import { formatInteger } from '@/utils/text';
import { buildMileageSchema, buildTextSchema, buildWholeNumberSchema } from '@/utils/validation';

const limits = LIMITS.VehicleInput;

export const vehicleSchema = z.object({
  plate: buildPlateSchema(),
  make: buildTextSchema(limits.make),
  model: buildTextSchema(limits.model),
  year: buildWholeNumberSchema(limits.year),
  mileageKm: buildMileageSchema(limits.mileageKm),
  roadTaxExpiry: z.string().nullable(),
  insuranceExpiry: z.string().nullable(),
  remindRoadTax: z.boolean(),
  remindInsurance: z.boolean(),
});

export type VehicleFormValues = z.input<typeof vehicleSchema>;
export type ParsedVehicle = z.output<typeof vehicleSchema>;

/** Returns the form's values for `vehicle`, or those of a new vehicle. */
export function toVehicleFormValues(vehicle?: Vehicle): VehicleFormValues {
  return {
    plate: vehicle?.plate ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: vehicle?.year?.toString() ?? '',
    mileageKm: typeof vehicle?.mileageKm === 'number' ? formatInteger(vehicle.mileageKm) : '',
    roadTaxExpiry: vehicle?.roadTaxExpiry ?? null,
    insuranceExpiry: vehicle?.insuranceExpiry ?? null,
    remindRoadTax: vehicle?.remindRoadTax ?? true,
    remindInsurance: vehicle?.remindInsurance ?? true,
  };
}

/** Returns the request body that leaves `vehicle` unchanged. */
export function toVehicleInput(vehicle: Vehicle): VehicleInput {
  return vehicleSchema.parse(toVehicleFormValues(vehicle));
}
