import { randomUUID } from 'expo-crypto';

import type { NotificationAdapter, NotificationPermission } from '@/services/device/notifications';

// A browser receives no push. Its state is in localStorage, where a test can arrange it:
// `notificationPermission`, `pushToken`, and `openedPush`, the data of a push that launched the app.

const unsubscribe = () => undefined;

function readPermission(): NotificationPermission {
  const permission = localStorage.getItem('notificationPermission');
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

export const notifications: NotificationAdapter = {
  getPermission: () => Promise.resolve(readPermission()),

  requestPermission() {
    localStorage.setItem('notificationPermission', 'granted');
    localStorage.setItem('pushToken', randomUUID());
    return Promise.resolve('granted');
  },

  subscribeToPushToken(onToken) {
    const token = localStorage.getItem('pushToken');
    if (token) onToken({ token, platform: 'android' });
    return unsubscribe;
  },

  subscribeToOpenedPushes(onOpen) {
    const data = localStorage.getItem('openedPush');
    localStorage.removeItem('openedPush');
    if (data) onOpen(JSON.parse(data));
    return unsubscribe;
  },

  filterForegroundPushes: () => unsubscribe,

  clear: () => Promise.resolve(localStorage.removeItem('pushToken')),
};
