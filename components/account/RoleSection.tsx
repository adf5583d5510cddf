import { router } from 'expo-router';

import { ListRow, RowGroup, Section } from '@/design-system';
import type { User } from '@/services/api/generated';

/** The links that belong to the user's role. */
export function RoleSection({ user }: { user: User }) {
  const { workshopId } = user;
  if (!workshopId) {
    return (
      <Section title="Driving">
        <RowGroup>
          <ListRow
            icon="car-outline"
            title="My vehicles"
            onPress={() => router.push('/vehicles')}
          />
          <ListRow
            icon="card-outline"
            title="Driver details"
            onPress={() => router.push('/settings/driver')}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title="Workshop">
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title="Profile and reviews"
          subtitle="As motorists see it"
          onPress={() => router.push(`/workshops/${workshopId}`)}
        />
        <ListRow
          icon="create-outline"
          title="Edit workshop"
          subtitle="Address, hours, services and areas"
          onPress={() => router.push('/workshop/edit')}
        />
        <ListRow
          icon="people-outline"
          title="Staff"
          subtitle={user.isWorkshopOwner ? 'Invite or remove colleagues' : 'See your colleagues'}
          onPress={() => router.push('/workshop/staff')}
        />
      </RowGroup>
    </Section>
  );
}
