import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Button, Platform } from 'react-native';

import { createTestDevice, renderWithRuntime } from '@/test-support/runtime';

import { useIdentityImport } from '../useIdentityImport';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('sonner-native', () => ({ toast: { error: jest.fn() } }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'pitkaki' } },
}));

// The store notifies React from a timer, which must fire inside waitFor.
jest.useFakeTimers();

function ImportButton() {
  const { isImporting, startImport } = useIdentityImport();
  return <Button title="Import" disabled={isImporting} onPress={startImport} />;
}

/** Runs an import whose start has `status` and whose browser ends with `returnLink`. */
async function runImport(returnLink: string | null, status = 200) {
  const body = { url: 'https://id.test/auth', providers: { identity: true } };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(body, { status }));
  const openAuthSession = jest.fn(() => Promise.resolve(returnLink));
  const device = createTestDevice();
  await renderWithRuntime(<ImportButton />, {
    ...device,
    links: { ...device.links, openAuthSession },
  });
  fireEvent.press(screen.getByRole('button', { name: /import/i }));
  await waitFor(() => expect(screen.getByRole('button', { name: /import/i })).toBeEnabled());
  return openAuthSession;
}

beforeEach(() => jest.clearAllMocks());

test("the browser opens the server's URL and returns to the app's link", async () => {
  const openAuthSession = await runImport(null);

  expect(openAuthSession).toHaveBeenCalledWith('https://id.test/auth', 'pitkaki://identity/return');
});

test('closing the browser opens the return route without a code', async () => {
  await runImport(null);

  expect(router.push).toHaveBeenCalledWith({ pathname: '/identity/return', params: {} });
});

test('a failed start opens the return route without a code', async () => {
  await runImport('pitkaki://identity/return?code=ABC', 503);

  expect(router.push).toHaveBeenCalledWith({ pathname: '/identity/return', params: {} });
});

test('the return link opens its route, except on Android, where the router receives it', async () => {
  await runImport('pitkaki://identity/return?code=ABC');

  const expectedCall = [{ pathname: '/identity/return', params: { code: 'ABC' } }];
  expect(jest.mocked(router.push).mock.calls).toEqual(
    Platform.OS === 'android' ? [] : [expectedCall],
  );
});
