import type { Place } from '@/components/nearby/place';
import { calculateDistanceKm } from '@/utils/distance';

// OpenStreetMap often holds one station twice, as a point and as a building.
const DUPLICATE_DISTANCE_KM = 0.04;

/** Keeps the longest name of each set of duplicates. The result is ordered by id. */
export function removeDuplicates(places: Place[]): Place[] {
  const uniquePlaces: Place[] = [];
  const longestNameFirst = [...places].sort(
    (first, second) => second.name.length - first.name.length || compareIds(first, second),
  );
  for (const place of longestNameFirst) {
    if (!uniquePlaces.some((keptPlace) => isDuplicate(place, keptPlace))) uniquePlaces.push(place);
  }
  return uniquePlaces.sort(compareIds);
}

function isDuplicate(place: Place, keptPlace: Place): boolean {
  if (place.id === keptPlace.id) return true;
  return (
    place.kind === keptPlace.kind &&
    calculateDistanceKm(place, keptPlace) <= DUPLICATE_DISTANCE_KM &&
    ` ${keptPlace.name} `.toLowerCase().includes(` ${place.name} `.toLowerCase())
  );
}

function compareIds(first: Place, second: Place): number {
  return first.id.localeCompare(second.id, 'en');
}
