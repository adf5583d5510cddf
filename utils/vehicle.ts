import type { VehicleSnapshot } from '@/services/api/generated';

import { formatInteger, joinParts } from './text';

/** Formats "Toyota Corolla", or `fallback` when neither is known. */
export function formatVehicleName(
  { make, model }: Pick<VehicleSnapshot, 'make' | 'model'>,
  fallback = 'Vehicle',
): string {
  return [make, model].filter(Boolean).join(' ') || fallback;
}

export function formatMileage(mileageKm: number): string {
  return `${formatInteger(mileageKm)} km`;
}

/** Formats "Toyota Corolla 2019". */
export function formatVehicleWithYear(vehicle: VehicleSnapshot): string {
  return [formatVehicleName(vehicle), vehicle.year].filter(Boolean).join(' ');
}

/** Formats "2019 · 82,140 km", leaving out what is unknown. */
export function formatYearAndMileage({ year, mileageKm }: VehicleSnapshot): string {
  return joinParts(year, mileageKm !== null && formatMileage(mileageKm));
}
