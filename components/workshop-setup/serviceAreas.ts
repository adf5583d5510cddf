import type { Area } from '@/services/api/generated';

const MAX_NAME_COUNT = 3;

export function groupAreasByRegion(areas: Area[]) {
  const regions = [...new Set(areas.map(({ region }) => region))].sort();
  return regions.map((region) => ({
    region,
    areas: areas.filter((area) => area.region === region),
  }));
}

/** Names the chosen areas, a whole region as one. It is null when none is chosen. */
export function formatServiceAreas(allAreas: Area[], chosenIds: string[]): string | null {
  const isChosen = ({ id }: Area) => chosenIds.includes(id);
  if (allAreas.every(isChosen)) return 'All of Singapore';
  const names = groupAreasByRegion(allAreas).flatMap(({ region, areas }) =>
    areas.every(isChosen) ? [region] : areas.filter(isChosen).map(({ name }) => name),
  );
  if (names.length > MAX_NAME_COUNT)
    return `${allAreas.filter(isChosen).length} of ${allAreas.length} areas`;
  return names.join(', ') || null;
}
