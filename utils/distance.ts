export interface Coordinates {
  lat: number;
  lng: number;
}

export const SINGAPORE_CENTRE: Coordinates = { lat: 1.3521, lng: 103.8198 };

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats "350 m" or "1.2 km". */
export function formatDistance(distanceKm: number): string {
  const metres = Math.round(distanceKm * 100) * 10;
  return metres < 1000 ? `${metres} m` : `${distanceKm.toFixed(1)} km`;
}

export function isInSingapore({ lat, lng }: Coordinates): boolean {
  return lat >= 1.15 && lat <= 1.48 && lng >= 103.59 && lng <= 104.1;
}
