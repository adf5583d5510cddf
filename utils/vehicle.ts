import { formatInteger } from './text';

interface VehicleDetails {
  make: string | null;
  model: string | null;
}

/** Formats "Toyota Corolla", or `fallback` when neither is known. */
export function formatVehicleName({ make, model }: VehicleDetails, fallback = 'Vehicle'): string {
  return [make, model].filter(Boolean).join(' ') || fallback;
}

export function formatMileage(mileageKm: number): string {
  return `${formatInteger(mileageKm)} km`;
}

/** Formats "Toyota Corolla 2019". */
export function formatVehicleWithYear(vehicle: VehicleDetails & { year: number | null }): string {
  return [formatVehicleName(vehicle), vehicle.year].filter(Boolean).join(' ');
}
