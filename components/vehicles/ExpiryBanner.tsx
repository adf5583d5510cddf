import { Banner } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useListVehiclesQuery } from '@/services/api/vehicles';
import { formatDate } from '@/utils/date';
import { joinParts } from '@/utils/text';

import { formatExpiryTitle, getExpiryStatus, listDueExpiries } from './expiry';
import { RenewalSheet } from './RenewalSheet';

/** Names the earliest due date of every vehicle, or of `vehicleId`, and opens the list of all of them. */
export function ExpiryBanner({ vehicleId }: { vehicleId?: string }) {
  const vehicles = useListVehiclesQuery(undefined, REFETCH_OPTIONS).data?.items ?? [];
  const expiries = listDueExpiries(
    vehicles.filter(({ id }) => vehicleId === undefined || id === vehicleId),
    useToday(),
  );
  const [earliest, ...others] = expiries;
  const sheet = useDisclosure();

  return (
    <>
      {earliest && (
        <Banner
          tone={getExpiryStatus(earliest).tone}
          icon={earliest.dayCount < 0 ? 'alert-circle-outline' : 'alarm-outline'}
          title={formatExpiryTitle(earliest)}
          message={joinParts(
            earliest.vehicle.plate,
            others.length > 0 ? `${others.length} more due` : formatDate(earliest.date),
          )}
          onPress={sheet.open}
        />
      )}
      <RenewalSheet {...sheet.sheetProps} expiries={expiries} />
    </>
  );
}
