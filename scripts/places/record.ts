import type { Place } from '@/components/nearby/place';
import { isInSingapore } from '@/utils/distance';

/** The result for one input record. `location` identifies it in the report, such as "row 12". */
export type ParsedRecord = { location: string } & RecordResult;

export type RecordResult =
  | { status: 'accepted'; place: Place }
  | { status: 'private' }
  | { status: 'rejected'; reason: string };

/** A fault of a whole input file. The import stops and writes nothing. */
export class InputError extends Error {}

// Five decimal places are about one metre.
const roundDegrees = (degrees: number) => Number(degrees.toFixed(5));

export function rejectRecord(reason: string): RecordResult {
  return { status: 'rejected', reason };
}

export function acceptIfInSingapore(place: Place): RecordResult {
  const lat = roundDegrees(place.lat);
  const lng = roundDegrees(place.lng);
  return isInSingapore(place)
    ? { status: 'accepted', place: { ...place, lat, lng } }
    : rejectRecord(`position ${lat}, ${lng} is outside Singapore`);
}
