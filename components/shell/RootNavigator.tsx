import { Stack } from 'expo-router';

import { useUser } from '@/hooks/useUser';
import { useGetCurrentUserQuery } from '@/services/api/account';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetCatalogQuery } from '@/services/api/catalog';
import { useListHotlinesQuery } from '@/services/api/content';

import { getStage } from './stage';
import { useLiveUpdates } from './useLiveUpdates';

/** Opens the one group of routes that the account's stage allows. Other routes are public. */
export function RootNavigator() {
  const stage = getStage(useUser());
  useGetCurrentUserQuery(undefined, { ...REFETCH_OPTIONS, skip: stage === 'signedOut' });
  useGetCatalogQuery(undefined, REFETCH_OPTIONS);
  useListHotlinesQuery(undefined, REFETCH_OPTIONS);
  useLiveUpdates();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'signedIn'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'registration'}>
        <Stack.Screen name="register" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'workshopSetup'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
    </Stack>
  );
}
