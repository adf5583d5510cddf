import { z } from 'zod';

import type { PlaceKind } from '@/components/nearby/place';

import { formatTitleCase, normalizeText } from './formatName';
import {
  acceptIfInSingapore,
  InputError,
  rejectRecord,
  type ParsedRecord,
  type RecordResult,
} from './record';

const REPAIR_SHOPS = ['car_repair', 'motorcycle_repair', 'tyres'];
const PRIVATE_ACCESS_VALUES = ['private', 'no', 'military'];
const PETROL_BRANDS = /\b(caltex|esso|shell|sinopec|spc)\b/gi;

const exportSchema = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });

const elementSchema = z.object({
  type: z.string(),
  id: z.number(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: z.object({ lat: z.number(), lon: z.number() }).optional(),
  tags: z.record(z.string(), z.string().transform(normalizeText)).default({}),
});

type Tags = z.infer<typeof elementSchema>['tags'];

/** Parses an Overpass JSON export. Elements are numbered from 1. */
export function parseOverpass(json: string): ParsedRecord[] {
  const { data } = exportSchema.safeParse(parseJson(json));
  if (!data) {
    throw new InputError('no "elements" array. Export raw Overpass JSON, not GeoJSON');
  }
  // Overpass reports a timeout in `remark`, with status 200 and partial results.
  if (data.remark?.includes('error')) {
    throw new InputError(`the export is incomplete: ${data.remark}`);
  }
  return data.elements.map((element, index) => ({
    location: `element ${index + 1}`,
    ...convertElement(element),
  }));
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new InputError(`expected an Overpass export made with [out:json]. ${String(error)}`);
  }
}

function convertElement(input: unknown): RecordResult {
  const { data: element, error } = elementSchema.safeParse(input);
  if (error) {
    return rejectRecord(
      error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; '),
    );
  }
  const { tags } = element;
  const osmId = `${element.type}/${element.id}`;
  const kind = getKind(tags);
  if (!kind) return rejectRecord(`${osmId} is not tagged as a petrol station or repair shop`);
  if (PRIVATE_ACCESS_VALUES.includes(tags.access ?? '')) return { status: 'private' };

  const { lat, lon } = element.center ?? element;
  if (lat === undefined || lon === undefined) {
    return rejectRecord(`${osmId} has no position; end the query with "out center"`);
  }
  const name = tags['name:en'] || tags.name || tags.brand || tags.operator;
  if (!name) return rejectRecord(`${osmId} has no name, brand or operator`);

  return acceptIfInSingapore({
    id: `osm-${element.type}-${element.id}`,
    kind,
    name: kind === 'petrol' ? name.replace(PETROL_BRANDS, formatTitleCase) : name,
    lat,
    lng: lon,
    detail: formatAddress(tags),
  });
}

function getKind(tags: Tags): PlaceKind | null {
  if (tags.amenity === 'fuel') return 'petrol';
  const shops = (tags.shop ?? '').split(';').map((shop) => shop.trim());
  return shops.some((shop) => REPAIR_SHOPS.includes(shop)) ? 'repair' : null;
}

function formatAddress(tags: Tags): string | undefined {
  const street = tags['addr:street'];
  return street ? `${tags['addr:housenumber'] ?? ''} ${street}`.trim() : undefined;
}
