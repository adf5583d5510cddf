import { router } from 'expo-router';

import { CONTACT_METHODS, formatContact } from '@/components/auth/contact';
import { useIsSmsAvailable } from '@/components/auth/useIsSmsAvailable';
import { ListRow, RowGroup, Section } from '@/design-system';
import type { User } from '@/services/api/generated';

export function PersonalDetailsSection({ user }: { user: User }) {
  const isSmsAvailable = useIsSmsAvailable();
  const changePhone = () => router.push('/settings/contact?method=phone');
  return (
    <Section title="Your details">
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Name"
          subtitle={user.displayName}
          onPress={() => router.push('/settings/name')}
        />
        <ListRow
          icon={CONTACT_METHODS.email.icon}
          title="E-mail"
          subtitle={user.email ?? 'Add one to sign in with'}
          onPress={() => router.push('/settings/contact?method=email')}
        />
        {(isSmsAvailable || user.phone !== null) && (
          <ListRow
            icon={CONTACT_METHODS.phone.icon}
            title="Mobile number"
            subtitle={user.phone ? formatContact(user.phone) : 'Add one to sign in with'}
            onPress={isSmsAvailable ? changePhone : undefined}
          />
        )}
      </RowGroup>
    </Section>
  );
}
