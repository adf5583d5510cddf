import type { Vehicle } from '@/services/api/generated';
import { joinParts } from '@/utils/text';
import { formatMileage } from '@/utils/vehicle';

/** Formats "2019 · 82,140 km", leaving out what is unknown. */
export function formatYearAndMileage({ year, mileageKm }: Vehicle): string {
  return joinParts(year, mileageKm !== null && formatMileage(mileageKm));
}
