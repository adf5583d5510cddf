import type { Area, RepairRequest } from '@/services/api/generated';
import { type Coordinates, isInSingapore } from '@/utils/distance';

export interface DistanceOrigin {
  source: 'device' | 'request' | 'area' | 'none';
  position: Coordinates | null;
  /** Tells the user what the distances are measured from. */
  label: string;
}

/** Returns the device's position if it is in Singapore, else the request's, else its area's centre. */
export function getDistanceOrigin(
  devicePosition: Coordinates | null | undefined,
  request: Pick<RepairRequest, 'lat' | 'lng' | 'area'>,
  areas: Area[],
): DistanceOrigin {
  if (devicePosition && isInSingapore(devicePosition)) {
    return { source: 'device', position: devicePosition, label: 'Distances from your location' };
  }
  const { lat, lng } = request;
  if (lat !== null && lng !== null) {
    return { source: 'request', position: { lat, lng }, label: 'Distances from where you posted' };
  }
  const area = areas.find(({ id }) => id === request.area);
  if (area) return { source: 'area', position: area, label: `Distances from ${area.name} centre` };
  return { source: 'none', position: null, label: 'Distances need your location' };
}
