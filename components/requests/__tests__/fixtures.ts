export const ORIGIN = { lat: 1.3, lng: 103.8 };

const KM_PER_DEGREE = 111.195;

/** Returns a pending quote whose workshop is `distanceKm` north of `ORIGIN`. */
export function buildQuote(id: string, fields = {}) {
  const { ratingAvg, ratingCount, distanceKm, ...quoteFields } = {
    ratingAvg: 4.5,
    ratingCount: 10,
    distanceKm: 5,
    ...fields,
  };
  const lat = ORIGIN.lat + distanceKm / KM_PER_DEGREE;
  return {
    id,
    workshop: { name: id, ratingAvg, ratingCount, lat, lng: ORIGIN.lng },
    priceCents: 25_000,
    estHours: 24,
    note: '',
    status: 'pending',
    isExpired: false,
    validUntil: '2027-01-17',
    warrantyMonths: null,
    earliestDropOffDate: null,
    createdAt: '2027-01-10T02:00:00Z',
    ...quoteFields,
  };
}
