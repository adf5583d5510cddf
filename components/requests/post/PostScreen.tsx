import { skipToken } from '@reduxjs/toolkit/query';

import { PendingScreen } from '@/components/common/PendingScreen';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetCatalogQuery } from '@/services/api/catalog';
import { useGetRequestQuery } from '@/services/api/repairs';
import { useListVehiclesQuery } from '@/services/api/vehicles';

import { PostForm } from './PostForm';

const TITLE = 'Post a problem';

interface PostScreenProps {
  vehicleId?: string;
  category?: string;
  /** The request that Post again copies. */
  sourceRequestId?: string;
}

export function PostScreen({ vehicleId, category, sourceRequestId }: PostScreenProps) {
  const catalogQuery = useGetCatalogQuery(undefined, REFETCH_OPTIONS);
  const vehiclesQuery = useListVehiclesQuery(undefined, REFETCH_OPTIONS);
  const sourceQuery = useGetRequestQuery(
    sourceRequestId ? { id: sourceRequestId } : skipToken,
    REFETCH_OPTIONS,
  );
  const catalog = catalogQuery.currentData;
  const vehicles = vehiclesQuery.currentData?.items;
  const sourceRequest = sourceQuery.currentData;

  if (catalog && vehicles && (sourceRequest || !sourceRequestId)) {
    const presets = { vehicleId, category, sourceRequest };
    return <PostForm title={TITLE} catalog={catalog} vehicles={vehicles} presets={presets} />;
  }
  const failedQueries = [catalogQuery, vehiclesQuery, sourceQuery].filter(
    (query) => query.isError && !query.currentData,
  );
  const loadState = {
    isError: failedQueries.length > 0,
    error: failedQueries[0]?.error,
    refetch: () => failedQueries.forEach((query) => void query.refetch()),
  };
  return <PendingScreen title={TITLE} query={loadState} subject="the form" />;
}
