import { useEffect, useState } from 'react';

import { useIsOffline } from '@/hooks/useConnection';
import { useDevice } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useGetCatalogQuery } from '@/services/api/catalog';
import type { PushTokenInput } from '@/services/api/generated';
import { useSetPushTokenMutation } from '@/services/api/notifications';

import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the server informed of this device's push token, and returns whether pushes can arrive. */
export function usePushRegistration(): { canReceivePushes: boolean } {
  const { notifications } = useDevice();
  const isGranted = useNotificationPermission().status === 'granted';
  const hasGateway = useGetCatalogQuery().data?.providers.push ?? false;
  const isConnected = useAppSelector((state) => state.connection.isSocketConnected);
  const isOffline = useIsOffline();
  const [pushToken, setPushToken] = useState<PushTokenInput | 'unavailable'>();
  const [registerToken, registration] = useSetPushTokenMutation();

  useEffect(() => {
    if (!isGranted || isOffline) return;
    return notifications.subscribeToPushToken(setPushToken, () => setPushToken('unavailable'));
  }, [notifications, isGranted, isOffline]);

  const pushTokenInput = pushToken === 'unavailable' ? undefined : pushToken;
  const isRegistered =
    registration.isSuccess &&
    registration.originalArgs?.pushTokenInput.token === pushTokenInput?.token;

  // Depending on `isConnected` repeats a failed registration when the server is back.
  useEffect(() => {
    if (pushTokenInput && !isRegistered) void registerToken({ pushTokenInput });
  }, [pushTokenInput, isRegistered, isConnected, registerToken]);

  const hasFailed = pushToken === 'unavailable' || registration.isError;
  return { canReceivePushes: isGranted && hasGateway && !hasFailed };
}
