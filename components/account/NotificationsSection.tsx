import { useNotificationPermission } from '@/components/notifications/useNotificationPermission';
import { ListRow, RowGroup, Section } from '@/design-system';
import { useGetCatalogQuery } from '@/services/api/catalog';
import type { User } from '@/services/api/generated';

import { NewRequestsSwitch } from './NewRequestsSwitch';

const PERMISSION_DESCRIPTIONS = {
  granted: 'On. Change in Settings',
  undetermined: 'Off. Tap to turn on',
  denied: 'Off. Turn on in Settings',
};

export function NotificationsSection({ user }: { user: User }) {
  const { status, requestPermission } = useNotificationPermission();
  const isPushAvailable = useGetCatalogQuery().data?.providers.push !== false;
  const description = isPushAvailable
    ? status && PERMISSION_DESCRIPTIONS[status]
    : 'Not available. Updates show inside the app';
  return (
    <Section title="Notifications">
      <RowGroup>
        <ListRow
          icon={status === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
          title="Push notifications"
          subtitle={description}
          onPress={isPushAvailable ? requestPermission : undefined}
        />
        {user.role === 'workshop' && <NewRequestsSwitch user={user} />}
      </RowGroup>
    </Section>
  );
}
