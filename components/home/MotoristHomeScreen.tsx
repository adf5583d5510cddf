import { router } from 'expo-router';

import { QueryContent } from '@/components/common/QueryContent';
import { SosButton } from '@/components/common/SosButton';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ExpiryBanner } from '@/components/vehicles/ExpiryBanner';
import { Button, CardsSkeleton, Row, Screen, TabHeader, Tile } from '@/design-system';
import { useUser } from '@/hooks/useUser';

import { ActivityCards } from './ActivityCards';
import { getGreeting } from './greeting';
import { useActivityQuery } from './useActivityQuery';

export function MotoristHomeScreen() {
  const user = useUser();
  const activityQuery = useActivityQuery();
  return (
    <Screen
      header={
        <TabHeader
          overline={getGreeting()}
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
        {(activity) => <ActivityCards {...activity} />}
      </QueryContent>
      <Row align="stretch">
        <Tile icon="location-outline" label="Nearby" onPress={() => router.push('/nearby')} />
        <Tile icon="newspaper-outline" label="Articles" onPress={() => router.push('/articles')} />
        <Tile icon="car-outline" label="My vehicles" onPress={() => router.push('/vehicles')} />
      </Row>
    </Screen>
  );
}
