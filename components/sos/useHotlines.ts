import bundledHotlines from '@/assets/data/hotlines.json';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useAppSelector } from '@/hooks/useStore';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useListHotlinesQuery } from '@/services/api/content';
import type { Hotline, HotlineGroup } from '@/services/api/generated';

import { toDialledNumber } from './hotlines';

/** Gives the server's last list, or the bundled one until the server has answered once. */
export function useHotlines() {
  const { data, refetch } = useListHotlinesQuery(undefined, REFETCH_OPTIONS);
  const insurerId = useAppSelector((state) => state.preferences.insurerHotlineId);
  const hotlines = data?.items ?? (bundledHotlines as Hotline[]);

  return {
    getHotlines: (group: HotlineGroup) => hotlines.filter((hotline) => hotline.group === group),
    insurer: hotlines.find((hotline) => hotline.id === insurerId),
    refetch,
  };
}

export function useCallHotline(): (number: string) => void {
  const { callNumber } = useExternalApps();
  return (number) => callNumber(toDialledNumber(number));
}
