import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/services/api/generated';
import { createTestDevice } from '@/test-support/runtime';

import { createRuntime } from '../runtime';

// These values are the released format. Add a later version's beside them; never edit them.
const VERSION_1_SLICES = {
  session: { user: { id: 'motorist', role: 'motorist' } },
  messageQueue: {
    messages: [
      { clientId: 'a', threadId: 'thread', body: '', photoReference: 'a.jpg', failure: null },
      { clientId: 'b', threadId: 'thread', body: 'Hi', photoReference: null, failure: 'Blocked.' },
    ],
    drafts: { thread: 'Do you fit tyres?' },
  },
  cache: {
    queries: {
      'listVehicles(undefined)': {
        status: 'fulfilled',
        endpointName: 'listVehicles',
        data: { items: [{ plate: 'SGX1234A' }], nextCursor: null },
      },
    },
  },
};

/** Stores `slices` as redux-persist does, with each field as a JSON string, and starts the app. */
async function restoreSlices(slices: object, version: number) {
  for (const [key, slice] of Object.entries(slices)) {
    const fields = Object.entries({ ...slice, _persist: { version, rehydrated: true } });
    const storedFields = fields.map(([name, value]) => [name, JSON.stringify(value)]);
    await AsyncStorage.setItem(`persist:${key}`, JSON.stringify(Object.fromEntries(storedFields)));
  }
  const device = createTestDevice();
  await device.tokenStore.save('token');
  return (await createRuntime(device)).store.getState();
}

test('a version 1 queue opens whole', async () => {
  const { messageQueue } = await restoreSlices(VERSION_1_SLICES, 1);

  expect(messageQueue).toMatchObject(VERSION_1_SLICES.messageQueue);
});

test('a version 1 cache opens', async () => {
  const state = await restoreSlices(VERSION_1_SLICES, 1);

  expect(api.endpoints.listVehicles.select()(state).data.items).toEqual([{ plate: 'SGX1234A' }]);
});
