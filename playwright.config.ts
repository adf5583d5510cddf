import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATABASE_NAME,
  getDatabaseUrl,
  WEB_PORT,
  WEB_URL,
} from './e2e/support/environment';
import { CHROMIUM_OPTIONS } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    // A zone far from Singapore exposes any calendar rule that uses the phone's own.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_OPTIONS,
  },
  webServer: [
    {
      command: 'go build -o bin/ ./dev ./cmd/server && exec bin/dev -reset',
      cwd: path.join(__dirname, 'server'),
      url: `${API_URL}/readyz`,
      env: {
        DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
        HTTP_ADDRESS: `127.0.0.1:${API_PORT}`,
        UPLOAD_BUCKET_URL: 'mem://',
      },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export --platform web dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
      cwd: __dirname,
      url: WEB_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
