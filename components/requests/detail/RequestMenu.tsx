import { router } from 'expo-router';

import { ConfirmSheet, IconButton, ListRow, RowGroup, Sheet } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { RepairRequest } from '@/services/api/generated';
import { useCancelRequestMutation } from '@/services/api/repairs';

export function RequestMenu({ request }: { request: RepairRequest }) {
  const { id, vehicleId } = request;
  const menu = useDisclosure();
  const confirmation = useDisclosure();
  const [cancelRequest] = useCancelRequestMutation();
  const cancel = useAction(() => cancelRequest({ id }).unwrap().finally(confirmation.close));
  if (!vehicleId) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={menu.open} />
      <Sheet {...menu.sheetProps} title="Request options">
        <RowGroup>
          <ListRow
            icon="car-outline"
            title="Service history"
            subtitle={request.vehicle.plate}
            onPress={() => {
              menu.close();
              router.push(`/vehicles/${vehicleId}`);
            }}
          />
          {request.status === 'open' && (
            <ListRow
              isDestructive
              icon="close-circle-outline"
              title="Cancel request"
              onPress={() => {
                menu.close();
                confirmation.open();
              }}
            />
          )}
        </RowGroup>
      </Sheet>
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
