import { VehicleLoader } from '@/components/vehicles/VehicleLoader';

import { VehicleHistory } from './VehicleHistory';

const TITLE = 'Service history';

export function HistoryScreen({ vehicleId }: { vehicleId: string }) {
  return (
    <VehicleLoader vehicleId={vehicleId} title={TITLE}>
      {(vehicle) => <VehicleHistory title={TITLE} vehicle={vehicle} />}
    </VehicleLoader>
  );
}
