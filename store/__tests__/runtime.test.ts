import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { sessionRejected } from '@/services/api/base';
import { api } from '@/services/api/generated';
import { motorist, RESPONSES, workshopOwner } from '@/test-support/responses';
import { createSignedInRuntime, createTestDevice, SESSION_TOKEN } from '@/test-support/runtime';

import { messageQueued } from '../messageQueue';
import { createRuntime, endSession } from '../runtime';
import { sessionStarted } from '../session';

const vehiclePage = RESPONSES['/vehicles'];
const message = { clientId: 'client', threadId: 'thread', body: 'Unsent', photoReference: null };

/** Returns a signed-in runtime that has stored a vehicle and a queued message. */
async function createRuntimeWithData() {
  const runtime = await createSignedInRuntime();
  await runtime.store.dispatch(api.util.upsertQueryData('listVehicles', undefined, vehiclePage));
  runtime.store.dispatch(messageQueued(message));
  await runtime.persistor.flush();
  return runtime;
}

async function getStateAfterRestart() {
  const { device } = await createRuntimeWithData();
  return (await createRuntime(device)).store.getState();
}

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('a restart restores the session', async () => {
  const { session } = await getStateAfterRestart();

  expect(session).toMatchObject({ token: SESSION_TOKEN, user: motorist });
});

test('a restart restores the cache', async () => {
  const state = await getStateAfterRestart();

  expect(api.endpoints.listVehicles.select()(state).data).toEqual(vehiclePage);
});

test('a restart restores the queue', async () => {
  const { messageQueue } = await getStateAfterRestart();

  expect(messageQueue.messages).toMatchObject([message]);
});

test('the token is never in ordinary storage', async () => {
  await createRuntimeWithData();

  expect(await readAllStorage()).not.toContain(SESSION_TOKEN);
});

test('ending the session leaves nothing of the account', async () => {
  const runtime = await createRuntimeWithData();

  await endSession(runtime);

  expect(await readAllStorage()).not.toMatch(/SGA4137A|Mei Ling|Unsent/);
  expect(await runtime.device.tokenStore.load()).toBeNull();
  expect(runtime.device.files.clear).toHaveBeenCalled();
  expect(runtime.device.notifications.clear).toHaveBeenCalled();
});

describe('leaving a workshop', () => {
  async function leaveWorkshop() {
    const runtime = await createRuntimeWithData();
    for (const user of [workshopOwner, { ...workshopOwner, workshopId: null }]) {
      runtime.store.dispatch(sessionStarted({ token: SESSION_TOKEN, user }));
    }
    await runtime.persistor.flush();
    return runtime;
  }

  test('removes the cache, the queue and the photos', async () => {
    const { device } = await leaveWorkshop();

    expect(await readAllStorage()).not.toMatch(/SGA4137A|Unsent/);
    expect(device.files.clear).toHaveBeenCalled();
  });

  test('keeps the session', async () => {
    const { session } = (await leaveWorkshop()).store.getState();

    expect(session).toMatchObject({ token: SESSION_TOKEN, user: { id: workshopOwner.id } });
  });
});

test('a token that outlived a reinstall is discarded', async () => {
  const device = createTestDevice();
  await device.tokenStore.save('old-token');

  await createRuntime(device);

  expect(await device.tokenStore.load()).toBeNull();
});

test('a rejected token ends its session', async () => {
  const { store } = await createSignedInRuntime();

  store.dispatch(sessionRejected(SESSION_TOKEN));

  await waitFor(() => expect(store.getState().session.user).toBeNull());
});

test("a rejection of the previous account's token leaves the session alone", async () => {
  const { store, device } = await createSignedInRuntime();

  store.dispatch(sessionRejected('previous-token'));

  expect(await device.tokenStore.load()).toBe(SESSION_TOKEN);
});
