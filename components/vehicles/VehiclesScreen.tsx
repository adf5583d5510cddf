import { router } from 'expo-router';

import { QueryContent } from '@/components/common/QueryContent';
import { useIdentityImport } from '@/components/identity/useIdentityImport';
import { Button, CardsSkeleton, FadeInView, Header, Screen, useInitialIds } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useListVehiclesQuery } from '@/services/api/vehicles';

import { NoVehicles } from './NoVehicles';
import { VehicleCard } from './VehicleCard';

export function VehiclesScreen() {
  const query = useListVehiclesQuery(undefined, REFETCH_OPTIONS);
  const initialIds = useInitialIds(query.currentData?.items ?? []);
  const identityImport = useIdentityImport();
  const today = useToday();

  const footer = (
    <>
      <Button icon="add" label="Add a vehicle" onPress={() => router.push('/vehicles/new')} />
      {identityImport.isAvailable && (
        <Button
          isCompact
          variant="text"
          icon="id-card-outline"
          label="Import from national ID"
          isLoading={identityImport.isImporting}
          onPress={identityImport.startImport}
        />
      )}
    </>
  );

  return (
    <Screen header={<Header title="My vehicles" />} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} subject="your vehicles" skeleton={<CardsSkeleton count={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <NoVehicles />
          ) : (
            items.map((vehicle) => (
              <FadeInView key={vehicle.id} isNew={!initialIds.has(vehicle.id)}>
                <VehicleCard vehicle={vehicle} today={today} />
              </FadeInView>
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
