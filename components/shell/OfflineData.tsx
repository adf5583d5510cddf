import { REFETCH_OPTIONS } from '@/services/api/base';
import { useArticlePagesInfiniteQuery } from '@/services/api/content';
import { flattenPages } from '@/services/api/paging';
import {
  useJobPagesInfiniteQuery,
  useListRequestQuotesQuery,
  useRequestPagesInfiniteQuery,
} from '@/services/api/repairs';
import { useListVehiclesQuery, useServiceRecordPagesInfiniteQuery } from '@/services/api/vehicles';
import { useFavouritePagesInfiniteQuery } from '@/services/api/workshops';

// These components render nothing. They hold subscriptions, which keep what must be readable offline
// fetched: an invalidated entry with no subscriber is deleted instead of refetched.

function VehicleHistory({ vehicleId }: { vehicleId: string }) {
  useServiceRecordPagesInfiniteQuery(vehicleId, REFETCH_OPTIONS);
  return null;
}

function RequestQuotes({ requestId }: { requestId: string }) {
  useListRequestQuotesQuery({ id: requestId }, REFETCH_OPTIONS);
  return null;
}

export function JobOfflineData() {
  useJobPagesInfiniteQuery({ group: 'active' }, REFETCH_OPTIONS);
  useJobPagesInfiniteQuery({ group: 'closed' }, REFETCH_OPTIONS);
  return null;
}

export function MotoristOfflineData() {
  const vehicles = useListVehiclesQuery(undefined, REFETCH_OPTIONS).data?.items ?? [];
  const openRequests = useRequestPagesInfiniteQuery({ group: 'open' }, REFETCH_OPTIONS).data;
  useRequestPagesInfiniteQuery({ group: 'active' }, REFETCH_OPTIONS);
  useRequestPagesInfiniteQuery({ group: 'closed' }, REFETCH_OPTIONS);
  useArticlePagesInfiniteQuery('advice');
  useArticlePagesInfiniteQuery('news');
  useArticlePagesInfiniteQuery('qa');
  useFavouritePagesInfiniteQuery(undefined, REFETCH_OPTIONS);
  return (
    <>
      {vehicles.map(({ id }) => (
        <VehicleHistory key={id} vehicleId={id} />
      ))}
      {flattenPages(openRequests).map(({ id }) => (
        <RequestQuotes key={id} requestId={id} />
      ))}
    </>
  );
}
