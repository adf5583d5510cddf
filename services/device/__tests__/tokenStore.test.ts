import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('loads the saved token', async () => {
  await tokenStore.save('token');

  expect(await tokenStore.load()).toBe('token');
});

test('loads null after it is cleared', async () => {
  await tokenStore.save('token');

  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

test('keeps the token out of backups that restore to another phone', async () => {
  await tokenStore.save('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'this-device-only',
  });
});
