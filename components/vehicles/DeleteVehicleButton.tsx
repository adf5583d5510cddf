import { router } from 'expo-router';
import { toast } from 'sonner-native';

import { ExportSheet } from '@/components/history/ExportSheet';
import { Button, ConfirmSheet, ListRow, RowGroup } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Vehicle } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import {
  useDeleteVehicleMutation,
  useServiceRecordPagesInfiniteQuery,
} from '@/services/api/vehicles';

interface DeleteVehicleButtonProps {
  vehicle: Vehicle;
  /** Runs before the return to the list. */
  onDeleted: () => void;
}

export function DeleteVehicleButton({ vehicle, onDeleted }: DeleteVehicleButtonProps) {
  const confirmation = useDisclosure();
  const exportSheet = useDisclosure();
  const [deleteVehicle] = useDeleteVehicleMutation();
  const history = useServiceRecordPagesInfiniteQuery(vehicle.id).currentData;
  const isHistoryEmpty = history !== undefined && flattenPages(history).length === 0;

  const deletion = useAction(async () => {
    await deleteVehicle({ id: vehicle.id }).unwrap().finally(confirmation.close);
    toast.success(`${vehicle.plate} deleted.`);
    onDeleted();
    router.dismissTo('/vehicles');
  });

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete vehicle"
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        isDestructive
        title={`Delete ${vehicle.plate}?`}
        message="This deletes its service history and reminders for good, and cancels its open requests."
        confirmLabel="Delete vehicle"
        cancelLabel="Keep it"
        isLoading={deletion.isRunning}
        onConfirm={deletion.run}
      >
        {!isHistoryEmpty && (
          <RowGroup>
            <ListRow
              icon="share-outline"
              title="Share its history first"
              subtitle="For your files, or the next owner"
              onPress={exportSheet.open}
            />
          </RowGroup>
        )}
      </ConfirmSheet>
      <ExportSheet {...exportSheet.sheetProps} vehicle={vehicle} />
    </>
  );
}
