import { Stack } from 'expo-router';

import { ChatProvider } from '@/components/chat/ChatProvider';
import { NotificationsProvider } from '@/components/notifications/NotificationsProvider';
import { useUser } from '@/hooks/useUser';

import { JobOfflineData, MotoristOfflineData } from './OfflineData';

export function SignedInNavigator() {
  const role = useUser()?.role;
  return (
    <NotificationsProvider>
      <ChatProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Protected guard={role === 'motorist'}>
            <Stack.Screen name="(motorist)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'workshop'}>
            <Stack.Screen name="(workshop)" />
          </Stack.Protected>
        </Stack>
      </ChatProvider>
      {role === 'motorist' && <MotoristOfflineData />}
      <JobOfflineData />
    </NotificationsProvider>
  );
}
