import { MAX_CACHE_CHARACTERS, selectPersistedQueries } from '../cache';

function buildEntry(endpointName, data, fields = {}) {
  return { endpointName, data, status: 'fulfilled', fulfilledTimeStamp: 1, ...fields };
}

test('an entry that is being refetched is stored as fulfilled', () => {
  const queries = { vehicles: buildEntry('listVehicles', { items: [] }, { status: 'pending' }) };

  expect(selectPersistedQueries(queries).vehicles.status).toBe('fulfilled');
});

test('an endpoint outside the allow-list is not stored', () => {
  expect(selectPersistedQueries({ result: buildEntry('getIdentityResult', {}) })).toEqual({});
});

test('over the size cap, older details go before vehicles', () => {
  const largeData = { text: 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4) };
  const queries = {
    oldJob: buildEntry('getJob', largeData, { fulfilledTimeStamp: 1 }),
    newJob: buildEntry('getJob', largeData, { fulfilledTimeStamp: 2 }),
    vehicles: buildEntry('listVehicles', largeData),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(['vehicles', 'newJob']);
});

test('a long list is stored as its first three pages', () => {
  const data = { pages: [1, 2, 3, 4], pageParams: [null, 'a', 'b', 'c'] };

  expect(selectPersistedQueries({ jobs: buildEntry('jobPages', data) }).jobs.data).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'a', 'b'],
  });
});
