import { router } from 'expo-router';

import { QueryContent } from '@/components/common/QueryContent';
import { SosButton } from '@/components/common/SosButton';
import { JobCard } from '@/components/jobs/JobCard';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ExpiryBanner } from '@/components/vehicles/ExpiryBanner';
import {
  Button,
  CardsSkeleton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  TabHeader,
  Tile,
} from '@/design-system';
import { useNow } from '@/hooks/useClock';
import { useUser } from '@/hooks/useUser';
import { useListVehiclesQuery } from '@/services/api/vehicles';

import { ActivityCards } from './ActivityCards';
import { getGreeting } from './greeting';
import { useActivityQuery } from './useActivityQuery';

export function MotoristHomeScreen() {
  const user = useUser();
  const greeting = getGreeting(useNow());
  const activityQuery = useActivityQuery();
  const activity = activityQuery.currentData;
  const vehicles = useListVehiclesQuery().data?.items;
  return (
    <Screen
      header={
        <TabHeader
          overline={greeting}
          title={user?.displayName ?? ''}
          action={
            <Row>
              <NotificationBell />
              <SosButton />
            </Row>
          }
        />
      }
      footer={<Button icon="add" label="Post a problem" onPress={() => router.push('/post')} />}
      onRefresh={activityQuery.refetch}
    >
      <ExpiryBanner />
      <QueryContent
        query={activityQuery}
        subject="your repairs"
        skeleton={<CardsSkeleton count={2} />}
      >
        {(data) => <ActivityCards {...data} />}
      </QueryContent>
      <Row align="stretch">
        <Tile icon="location-outline" label="Nearby" onPress={() => router.push('/nearby')} />
        <Tile icon="newspaper-outline" label="Articles" onPress={() => router.push('/articles')} />
        <Tile icon="car-outline" label="My vehicles" onPress={() => router.push('/vehicles')} />
      </Row>
      {vehicles?.length === 0 && (
        <RowGroup>
          <ListRow
            icon="alarm-outline"
            title="Add your vehicle"
            subtitle="Get reminders before road tax and insurance expire."
            onPress={() => router.push('/vehicles/new')}
          />
        </RowGroup>
      )}
      {activity?.items.length === 0 && activity.lastJob && (
        <Section title="Last visit">
          <JobCard job={activity.lastJob} />
        </Section>
      )}
    </Screen>
  );
}
