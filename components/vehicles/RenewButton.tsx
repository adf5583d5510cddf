import { toast } from 'sonner-native';

import { Button, Column, playSuccessHaptic, Text } from '@/design-system';
import { useAction, useShowError } from '@/hooks/useAction';
import { useLazyGetVehicleQuery, useUpdateVehicleMutation } from '@/services/api/vehicles';
import { addMonthsToDate, formatDate } from '@/utils/date';

import type { DueExpiry } from './expiry';
import { toVehicleInput } from './vehicleSchema';

interface RenewButtonProps {
  expiry: DueExpiry;
  monthCount: number;
  onRenewed?: () => void;
}

export function RenewButton({ expiry, monthCount, onRenewed }: RenewButtonProps) {
  const { vehicle, kind } = expiry;
  const renewedDate = addMonthsToDate(expiry.date, monthCount);
  const [getVehicle] = useLazyGetVehicleQuery();
  const [updateVehicle] = useUpdateVehicleMutation();
  const showError = useShowError();

  // An update replaces every field, so it starts from the server's copy, not the cached one.
  async function saveDate(date: string) {
    const currentVehicle = await getVehicle({ id: vehicle.id }).unwrap();
    const vehicleInput = { ...toVehicleInput(currentVehicle), [kind.dateField]: date };
    await updateVehicle({ id: vehicle.id, vehicleInput }).unwrap();
  }

  const renewal = useAction(async () => {
    await saveDate(renewedDate);
    playSuccessHaptic();
    const toastId = toast.success(`${kind.label} now ends on ${formatDate(renewedDate)}.`, {
      action: {
        label: 'Undo',
        onClick: () => {
          toast.dismiss(toastId);
          saveDate(expiry.date).catch(showError);
        },
      },
    });
    onRenewed?.();
  });

  return (
    <Column gap="xs">
      <Button
        isCompact
        variant="outline"
        label={`+${monthCount} months`}
        accessibilityLabel={`Renewed, +${monthCount} months`}
        isLoading={renewal.isRunning}
        onPress={renewal.run}
      />
      <Text variant="caption" color="secondary" align="center">
        to {formatDate(renewedDate)}
      </Text>
    </Column>
  );
}
