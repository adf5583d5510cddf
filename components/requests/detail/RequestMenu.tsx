import { router } from 'expo-router';

import { MenuButton } from '@/components/common/MenuButton';
import { ConfirmSheet } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { RepairRequest } from '@/services/api/generated';
import { useCancelRequestMutation } from '@/services/api/repairs';

export function RequestMenu({ request }: { request: RepairRequest }) {
  const { id, vehicleId } = request;

  const confirmation = useDisclosure();
  const [cancelRequest] = useCancelRequestMutation();
  const cancel = useAction(() => cancelRequest({ id }).unwrap().finally(confirmation.close));
  if (!vehicleId) return null;

  return (
    <>
      <MenuButton
        title="Request options"
        items={[
          {
            icon: 'car-outline',
            title: 'Service history',
            subtitle: request.vehicle.plate,
            onPress: () => router.push(`/vehicles/${vehicleId}`),
          },
          request.status === 'open' && {
            icon: 'close-circle-outline',
            title: 'Cancel request',
            isDestructive: true,
            onPress: confirmation.open,
          },
        ]}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        isDestructive
        title="Cancel this request?"
        message="Workshops will stop seeing it, and any quotes will be declined. You can post it again later."
        confirmLabel="Cancel request"
        cancelLabel="Keep it open"
        isLoading={cancel.isRunning}
        onConfirm={cancel.run}
      />
    </>
  );
}
