import { LegalSection } from '@/components/legal/LegalSection';
import { Screen, TabHeader } from '@/design-system';
import { useUser } from '@/hooks/useUser';
import { useGetCurrentUserQuery } from '@/services/api/account';

import { NotificationsSection } from './NotificationsSection';
import { PersonalDetailsSection } from './PersonalDetailsSection';
import { ProfileSummary } from './ProfileSummary';
import { RoleSection } from './RoleSection';
import { SessionSection } from './SessionSection';

export function AccountScreen() {
  const user = useUser();
  const { refetch } = useGetCurrentUserQuery(undefined, { skip: !user });
  if (!user) return null;
  return (
    <Screen header={<TabHeader title="Account" />} onRefresh={refetch}>
      <ProfileSummary user={user} />
      <PersonalDetailsSection user={user} />
      <RoleSection user={user} />
      <NotificationsSection user={user} />
      <LegalSection />
      <SessionSection />
    </Screen>
  );
}
