import type { ReactNode } from 'react';

import { MissingRowScreen } from '@/components/common/MissingRowScreen';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { Vehicle } from '@/services/api/generated';
import { useListVehiclesQuery } from '@/services/api/vehicles';

interface VehicleLoaderProps {
  vehicleId: string;
  /** The screen's title until the vehicle is there. */
  title: string;
  children: (vehicle: Vehicle) => ReactNode;
}

/** Renders a vehicle's screen from the cached list, so that it opens at once and offline. */
export function VehicleLoader({ vehicleId, title, children }: VehicleLoaderProps) {
  const query = useListVehiclesQuery(undefined, REFETCH_OPTIONS);
  const vehicle = query.currentData?.items.find(({ id }) => id === vehicleId);
  if (!vehicle) return <MissingRowScreen title={title} subject="vehicle" listQuery={query} />;
  return children(vehicle);
}
