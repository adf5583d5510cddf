import type { Page } from '@playwright/test';

import type { NotificationPermission } from '@/services/device/notifications';

interface NotificationState {
  notificationPermission?: NotificationPermission;
  pushToken?: string;
  /** The JSON data of a push whose tap launches the app. */
  openedPush?: string;
}

/** Arranges the notification stand-in, then starts the app again. */
export async function restartWith(page: Page, state: NotificationState) {
  await page.evaluate((entries) => void Object.assign(localStorage, entries), state);
  await page.reload();
}
