import { formatContact } from '@/components/auth/contact';
import { IconButton, ListRow, RowGroup, Sheet, Text } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useUser } from '@/hooks/useUser';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useSignOut } from './useSignOut';

/** Offers Sign out and Delete account during set-up, when the Account tab is not yet reachable. */
export function SetupExitButton() {
  const user = useUser();
  const menu = useDisclosure();
  const deletion = useDisclosure();
  const signOut = useSignOut();
  const contact = user?.email ?? user?.phone;

  function confirmDeletion() {
    menu.close();
    deletion.open();
  }

  return (
    <>
      <IconButton icon="person-outline" label="Your account" onPress={menu.open} />
      <Sheet {...menu.sheetProps} title="Your account">
        {contact ? <Text color="secondary">Signed in as {formatContact(contact)}</Text> : null}
        <RowGroup>
          <ListRow icon="log-out-outline" title="Sign out" onPress={signOut.run} />
          <ListRow
            icon="trash-outline"
            title="Delete account"
            isDestructive
            onPress={confirmDeletion}
          />
        </RowGroup>
      </Sheet>
      <DeleteAccountSheet {...deletion.sheetProps} />
    </>
  );
}
