import { useUnsentMessageCount } from '@/components/chat/useUnsentMessageCount';
import { Banner, ConfirmSheet, type SheetProps } from '@/design-system';
import { formatCount } from '@/utils/text';

import { useSignOut } from './useSignOut';

export function SignOutSheet(sheetProps: SheetProps) {
  const signOut = useSignOut();
  const unsentCount = useUnsentMessageCount();
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      message="This clears your details from this phone. They stay in your account."
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive={unsentCount > 0}
      isLoading={signOut.isRunning}
      onConfirm={signOut.run}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={`${formatCount(unsentCount, 'message')} not sent yet`}
          message="Unsent messages are deleted when you sign out."
        />
      )}
    </ConfirmSheet>
  );
}
