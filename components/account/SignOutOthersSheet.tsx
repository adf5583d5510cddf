import { toast } from 'sonner-native';

import { ConfirmSheet, type SheetProps } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useSignOutOtherDevicesMutation } from '@/services/api/account';

export function SignOutOthersSheet(sheetProps: SheetProps) {
  const [signOutOtherDevices] = useSignOutOtherDevicesMutation();
  const signOutOthers = useAction(async () => {
    await signOutOtherDevices().unwrap();
    sheetProps.onClose();
    toast.success('Other devices are signed out.');
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out of other devices?"
      message="You stay signed in on this phone. Every other device will need a new code."
      confirmLabel="Sign out other devices"
      isLoading={signOutOthers.isRunning}
      onConfirm={signOutOthers.run}
    />
  );
}
