import type { IdentityResult } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

export function hasLicence({ licenceClass, licenceValidity }: IdentityResult): boolean {
  return licenceClass !== null || licenceValidity !== null;
}

/** Formats "2 vehicles and licence". It is empty when nothing is chosen. */
export function formatSelection(vehicleCount: number, includesLicence: boolean): string {
  return [vehicleCount > 0 && formatCount(vehicleCount, 'vehicle'), includesLicence && 'licence']
    .filter(Boolean)
    .join(' and ');
}
