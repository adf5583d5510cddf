import { SwitchRow } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useUpdateCurrentUserMutation } from '@/services/api/account';
import type { User } from '@/services/api/generated';

export function NewRequestsSwitch({ user }: { user: User }) {
  const [updateUser, { isLoading, originalArgs }] = useUpdateCurrentUserMutation();
  const update = useAction((notifyNewRequests: boolean) =>
    updateUser({ userInput: { displayName: user.displayName, notifyNewRequests } }).unwrap(),
  );
  const pendingValue = isLoading ? originalArgs?.userInput.notifyNewRequests : undefined;
  return (
    <SwitchRow
      icon="megaphone-outline"
      title="New requests"
      subtitle="Posted in your areas"
      value={pendingValue ?? user.notifyNewRequests}
      onChange={update.run}
    />
  );
}
