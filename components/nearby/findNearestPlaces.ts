import type { Workshop } from '@/services/api/generated';
import { calculateDistanceKm, type Coordinates } from '@/utils/distance';

import type { Place } from './place';

/** Bounds the markers and rows, so that rendering does not depend on the size of the data. */
export const MAX_NEARBY_COUNT = 50;

const FRAMED_PLACE_COUNT = 5;
const MIN_SPAN_KM = 0.8;
// Twice the radius, with a margin for the height of a pin.
const SPAN_PER_RADIUS = 2.6;

export interface NearbyPlace extends Place {
  distanceKm: number;
  /** Present for an approved workshop. */
  workshop?: Workshop;
}

type Candidate = Omit<NearbyPlace, 'distanceKm'>;

export function toWorkshopPlace(workshop: Workshop): Candidate {
  const { id, name, lat, lng } = workshop;
  return { id, kind: 'repair', name, lat, lng, workshop };
}

export function findNearestPlaces(places: Candidate[], origin: Coordinates): NearbyPlace[] {
  return places
    .map((place) => ({ place, distanceKm: calculateDistanceKm(origin, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_NEARBY_COUNT)
    .map(({ place, distanceKm }) => ({ ...place, distanceKm }));
}

/** Returns a map span that shows the nearest few places around the origin. */
export function calculateSpanKm(nearestPlaces: NearbyPlace[]): number {
  const radiusKm = nearestPlaces.slice(0, FRAMED_PLACE_COUNT).at(-1)?.distanceKm ?? 0;
  return Math.max(MIN_SPAN_KM, radiusKm * SPAN_PER_RADIUS);
}
