import type { NotificationAdapter } from '@/services/device/notifications';

export const notifications: NotificationAdapter = {
  clear: () => Promise.resolve(),
};
