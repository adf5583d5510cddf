import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushTokenInput } from '../api/generated';

/** `undetermined` means that the system will still show its dialog; `denied`, that only Settings can allow it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

type Unsubscribe = () => void;

export interface NotificationAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Reports the push token and each replacement, or that this device cannot get one. */
  subscribeToPushToken: (
    onToken: (token: PushTokenInput) => void,
    onError: () => void,
  ) => Unsubscribe;
  /** Reports the data of each tapped push, starting with one that launched the app. */
  subscribeToOpenedPushes: (onOpen: (data: unknown) => void) => Unsubscribe;
  /** Decides whether the system shows a push that arrives while the app is open. */
  filterForegroundPushes: (shouldShow: (data: unknown) => boolean) => Unsubscribe;
  /** Removes delivered notifications and invalidates the push token. */
  clear: () => Promise<void>;
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs a channel before it asks for permission or shows a push. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Quotes, jobs, messages and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications: NotificationAdapter = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  subscribeToPushToken(onToken, onError) {
    // Push-token calls throw in Expo Go on Android.
    if (isRunningInExpoGo()) {
      onError();
      return () => undefined;
    }
    const reportToken = ({ data }: Notifications.DevicePushToken) =>
      onToken({ token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' });
    createChannel().then(Notifications.getDevicePushTokenAsync).then(reportToken, onError);
    const subscription = Notifications.addPushTokenListener(reportToken);
    return () => subscription.remove();
  },

  subscribeToOpenedPushes(onOpen) {
    function reportResponse(response: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would open the same push again.
      Notifications.clearLastNotificationResponse();
      onOpen(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },

  filterForegroundPushes(shouldShow) {
    Notifications.setNotificationHandler({
      handleNotification({ request }) {
        const isShown = shouldShow(request.content.data);
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  async clear() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
