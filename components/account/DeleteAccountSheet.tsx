import { toast } from 'sonner-native';

import { ConfirmSheet, type SheetProps } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useDeleteAccountMutation } from '@/services/api/account';
import { endSession } from '@/store/runtime';

export function DeleteAccountSheet(sheetProps: SheetProps) {
  const runtime = useRuntime();
  const [deleteAccount] = useDeleteAccountMutation();
  const deletion = useAction(async () => {
    await deleteAccount().unwrap();
    await endSession(runtime);
    toast.success('Your account is deleted.');
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete your account?"
      message="This takes effect at once and can't be undone."
      confirmLabel="Delete permanently"
      cancelLabel="Keep my account"
      isDestructive
      isLoading={deletion.isRunning}
      onConfirm={deletion.run}
    />
  );
}
