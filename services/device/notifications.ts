import * as Notifications from 'expo-notifications';

export interface NotificationAdapter {
  /** Removes delivered notifications and invalidates the push token. */
  clear: () => Promise<void>;
}

export const notifications: NotificationAdapter = {
  async clear() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
