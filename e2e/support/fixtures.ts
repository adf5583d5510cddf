import { test as baseTest, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import type { ApiClient } from './api';
import { API_URL, WEB_URL } from './environment';

// The browser logs every refused or unreachable call, which tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection to/;

type OpenApp = (
  client: ApiClient | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

function buildStorage(client: ApiClient | null) {
  const entries: Record<string, string> = {
    apiUrl: client?.baseUrl ?? API_URL,
    notificationPermission: 'granted',
  };
  if (client) {
    entries.sessionToken = client.token;
    entries['persist:session'] = JSON.stringify({
      user: JSON.stringify(client.user),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    });
  }
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: WEB_URL, localStorage }] };
}

/**
 * `openApp` opens the app on a new phone, signed in as `client` or signed out for null.
 * A console error on any phone fails the test.
 */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const consoleErrors: string[] = [];
    await provide(async (client, path = '/', options = {}) => {
      const page = await browser.newPage({ storageState: buildStorage(client), ...options });
      pages.push(page);
      page.on('pageerror', (error) => consoleErrors.push(error.message));
      page.on('console', (message) => {
        const isError = message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text());
        if (isError) consoleErrors.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
