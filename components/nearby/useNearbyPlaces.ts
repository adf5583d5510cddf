import { skipToken } from '@reduxjs/toolkit/query';

import placesJson from '@/assets/data/places.json';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { api } from '@/services/api/generated';
import type { Coordinates } from '@/utils/distance';

import { findNearestPlaces, MAX_NEARBY_COUNT, toWorkshopPlace } from './findNearestPlaces';
import type { PlaceKind, PlacesFile } from './place';

const placesFile = placesJson as PlacesFile;

// Three decimal places are about 100 m, which is all that the server needs to know.
const coarsenDegrees = (degrees: number) => Number(degrees.toFixed(3));

/** Returns the bundled places nearest to `origin`. Repair also has the approved workshops. */
export function useNearbyPlaces(kind: PlaceKind, origin: Coordinates) {
  const position = { lat: coarsenDegrees(origin.lat), lng: coarsenDegrees(origin.lng) };
  const workshopsQuery = api.useListWorkshopsQuery(
    kind === 'repair' ? { ...position, sort: 'distance', limit: MAX_NEARBY_COUNT } : skipToken,
    REFETCH_OPTIONS,
  );
  const workshops = workshopsQuery.currentData?.items;
  const candidates = [
    ...placesFile.places.filter((place) => place.kind === kind),
    ...(workshops ?? []).map(toWorkshopPlace),
  ];

  return {
    places: findNearestPlaces(candidates, origin),
    credit: placesFile.credits[kind],
    hasWorkshopError: workshopsQuery.isError && !workshops,
    refetchWorkshops: workshopsQuery.refetch,
  };
}
