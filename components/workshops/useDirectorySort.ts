import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Area, WorkshopSort } from '@/services/api/generated';

/** Holds the directory's order. Sorting by distance asks for the phone's position, or else for an area. */
export function useDirectorySort() {
  const { position, locate } = useDevicePosition(false);
  const [sort, setSort] = useState<WorkshopSort>('rating');
  const [area, setArea] = useState<Area>();
  const areaSheet = useDisclosure();
  const origin = area ?? position;

  const sortByDistance = useAction(async () => {
    if (origin ?? (await locate())) setSort('distance');
    else areaSheet.open();
  });

  function selectArea(nextArea: Area) {
    setArea(nextArea);
    setSort('distance');
    areaSheet.close();
  }

  return {
    /** What the control shows, which is `distance` already while the phone is locating. */
    selectedSort: sortByDistance.isRunning ? 'distance' : sort,
    parameters: sort === 'distance' && origin ? { sort, lat: origin.lat, lng: origin.lng } : {},
    origin,
    area,
    changeSort: (nextSort: WorkshopSort) =>
      nextSort === 'distance' ? sortByDistance.run() : setSort(nextSort),
    openAreaSheet: areaSheet.open,
    areaSheetProps: { ...areaSheet.sheetProps, selectedId: area?.id, onSelect: selectArea },
  };
}
