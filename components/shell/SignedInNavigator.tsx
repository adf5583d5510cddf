import { Stack } from 'expo-router';

import { ChatSync } from '@/components/chat/ChatSync';
import { NotificationsProvider } from '@/components/notifications/NotificationsProvider';
import { useUser } from '@/hooks/useUser';

import { JobOfflineData, MotoristOfflineData } from './OfflineData';

export function SignedInNavigator() {
  const role = useUser()?.role;
  return (
    <NotificationsProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={role === 'motorist'}>
          <Stack.Screen name="(motorist)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'workshop'}>
          <Stack.Screen name="(workshop)" />
        </Stack.Protected>
      </Stack>
      {role === 'motorist' && <MotoristOfflineData />}
      <JobOfflineData />
      <ChatSync />
    </NotificationsProvider>
  );
}
