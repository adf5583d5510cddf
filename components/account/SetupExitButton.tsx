import { formatContact } from '@/components/auth/contact';
import { MenuButton } from '@/components/common/MenuButton';
import { Text } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useUser } from '@/hooks/useUser';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useSignOut } from './useSignOut';

/** Offers Sign out and Delete account during set-up, when the Account tab is not yet reachable. */
export function SetupExitButton() {
  const user = useUser();

  const deletion = useDisclosure();
  const signOut = useSignOut();
  const contact = user?.email ?? user?.phone;

  return (
    <>
      <MenuButton
        icon="person-outline"
        label="Your account"
        title="Your account"
        items={[
          { icon: 'log-out-outline', title: 'Sign out', onPress: signOut.run },
          {
            icon: 'trash-outline',
            title: 'Delete account',
            isDestructive: true,
            onPress: deletion.open,
          },
        ]}
      >
        {contact ? <Text color="secondary">Signed in as {formatContact(contact)}</Text> : null}
      </MenuButton>
      <DeleteAccountSheet {...deletion.sheetProps} />
    </>
  );
}
