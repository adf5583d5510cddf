import { router } from 'expo-router';

import { ListRow, RowGroup, Section } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';

import { SignOutOthersSheet } from './SignOutOthersSheet';
import { SignOutSheet } from './SignOutSheet';

export function SessionSection() {
  const signOutOthers = useDisclosure();
  const signOut = useDisclosure();
  return (
    <Section title="Safety and access">
      <RowGroup>
        <ListRow
          icon="ban-outline"
          title="Blocked"
          onPress={() => router.push('/settings/blocked')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Sign out of other devices"
          onPress={signOutOthers.open}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOut.open} />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
      <SignOutOthersSheet {...signOutOthers.sheetProps} />
      <SignOutSheet {...signOut.sheetProps} />
    </Section>
  );
}
