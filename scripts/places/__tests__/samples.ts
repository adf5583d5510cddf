export const CARPARK_HEADER =
  'car_park_no,address,x_coord,y_coord,car_park_type,short_term_parking';

export const CARPARK_ROW =
  'T1,BLK 12A SAMPLE RD,17869.081,35038.947,MULTI-STOREY CAR PARK,WHOLE DAY';

export function buildCarparkCsv(...rows: string[]): string {
  return [CARPARK_HEADER, ...rows].join('\n');
}

export function buildNode(tags: Record<string, string>, id = 1) {
  return { type: 'node', id, lat: 1.35, lon: 103.84, tags };
}

export function buildOverpassJson(...elements: unknown[]): string {
  return JSON.stringify({ version: 0.6, elements });
}
