import { Button, ConfirmSheet } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDeleteServiceRecordMutation } from '@/services/api/vehicles';

export function DeleteRecordButton({
  recordId,
  onDeleted,
}: {
  recordId: string;
  onDeleted: () => void;
}) {
  const confirmation = useDisclosure();
  const [deleteRecord] = useDeleteServiceRecordMutation();
  const deletion = useAction(async () => {
    await deleteRecord({ id: recordId }).unwrap();
    confirmation.close();
    onDeleted();
  });

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete entry"
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        isDestructive
        title="Delete this entry?"
        message="It will be removed from the service history for good."
        confirmLabel="Delete entry"
        cancelLabel="Keep it"
        isLoading={deletion.isRunning}
        onConfirm={deletion.run}
      />
    </>
  );
}
