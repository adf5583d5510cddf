import { toast } from 'sonner-native';

import { getVisibleData } from '@/components/common/QueryContent';
import { useAction } from '@/hooks/useAction';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useGetCatalogQuery } from '@/services/api/catalog';
import type { RepairRequest } from '@/services/api/generated';
import { useListRequestQuotesQuery } from '@/services/api/repairs';
import { isInSingapore } from '@/utils/distance';

import { getDistanceOrigin } from './distanceOrigin';
import { rankQuotes } from './ranking';

/** Returns a request's live quotes with their distances and marks. */
export function useRankedQuotes(request: RepairRequest) {
  const query = useListRequestQuotesQuery({ id: request.id }, useLiveQueryOptions());
  const areas = useGetCatalogQuery().data?.areas ?? [];
  const { position, locate } = useDevicePosition(false);
  const { showPermissionError } = useExternalApps();
  const origin = getDistanceOrigin(position, request, areas);

  const locateAction = useAction(async () => {
    const devicePosition = await locate();
    if (!devicePosition) {
      showPermissionError("Couldn't find your location. Check that location access is on.");
    } else if (!isInSingapore(devicePosition)) {
      toast.info("You're outside Singapore, so we won't measure from there.");
    }
  });

  const quotes = rankQuotes(getVisibleData(query)?.items ?? [], origin.position);
  return { query, quotes, origin, locateAction };
}
