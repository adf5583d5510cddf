import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { sessionRejected } from '@/services/api/base';
import { api } from '@/services/api/generated';
import { createTestDevice } from '@/test-support/runtime';

import { createRuntime, endSession, startSession } from '../runtime';

const session = { token: 'first-token', user: { id: 'first-user', displayName: 'Mei Lin' } };
const vehiclePage = { items: [{ plate: 'SGX1234A' }], nextCursor: null };

async function createSignedInRuntime() {
  const runtime = await createRuntime(createTestDevice());
  await startSession(runtime, session);
  await runtime.store.dispatch(api.util.upsertQueryData('listVehicles', undefined, vehiclePage));
  await runtime.persistor.flush();
  return runtime;
}

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => AsyncStorage.clear());

test('a restart restores the session and the cache', async () => {
  const { device } = await createSignedInRuntime();

  const state = (await createRuntime(device)).store.getState();

  expect(state.session).toMatchObject(session);
  expect(api.endpoints.listVehicles.select()(state).data).toEqual(vehiclePage);
});

test('the token is never in ordinary storage', async () => {
  await createSignedInRuntime();

  expect(await readAllStorage()).not.toContain(session.token);
});

test('ending the session leaves nothing of the account', async () => {
  const runtime = await createSignedInRuntime();

  await endSession(runtime);

  expect(await readAllStorage()).not.toMatch(/SGX1234A|Mei Lin/);
  expect(await runtime.device.tokenStore.load()).toBeNull();
  expect(runtime.device.files.clear).toHaveBeenCalled();
  expect(runtime.device.notifications.clear).toHaveBeenCalled();
});

test('a token that outlived a reinstall is discarded', async () => {
  const device = createTestDevice();
  await device.tokenStore.save('old-token');

  await createRuntime(device);

  expect(await device.tokenStore.load()).toBeNull();
});

test('a rejected token ends its session', async () => {
  const { store } = await createSignedInRuntime();

  store.dispatch(sessionRejected(session.token));

  await waitFor(() => expect(store.getState().session.user).toBeNull());
});

test("a rejection of the previous account's token leaves the session alone", async () => {
  const { store, device } = await createSignedInRuntime();

  store.dispatch(sessionRejected('previous-token'));

  expect(await device.tokenStore.load()).toBe(session.token);
});
