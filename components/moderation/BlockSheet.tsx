import { toast } from 'sonner-native';

import { ConfirmSheet, type SheetProps } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useCreateBlockMutation } from '@/services/api/moderation';

interface BlockSheetProps extends SheetProps {
  /** The id of the workshop or motorist to block. */
  partyId: string;
  name: string;
}

export function BlockSheet({ partyId, name, ...sheetProps }: BlockSheetProps) {
  const [createBlock] = useCreateBlockMutation();
  const block = useAction(async () => {
    await createBlock({ blockInput: { partyId } }).unwrap();
    toast.success(`Blocked ${name}`);
    sheetProps.onClose();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Block ${name}?`}
      message="This stops chat and new quotes between you. You'll still get updates on a job that is already booked. You can undo it in Account."
      confirmLabel="Block"
      isDestructive
      isLoading={block.isRunning}
      onConfirm={block.run}
    />
  );
}
