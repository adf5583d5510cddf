import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';

import { api, type Job, type RepairRequest } from './generated';
import { type Cursor, flattenPages, type Page } from './paging';

// What a fetched list of jobs or requests changes elsewhere in the cache.

type ListData<Row> = InfiniteData<Page<Row>, Cursor>;

/** The part of `onQueryStarted`'s argument that these functions use. */
interface ListLifecycle<Row> {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  getState: () => Parameters<ReturnType<typeof api.endpoints.getJob.select>>[0];
  getCacheEntry: () => { data?: ListData<Row> };
  queryFulfilled: Promise<{ data: ListData<Row> }>;
}

/** Resolves to the rows of the list, or to none when the request fails. */
async function waitForRows<Row>({ queryFulfilled }: ListLifecycle<Row>): Promise<Row[]> {
  const result = await queryFulfilled.catch(() => undefined);
  return flattenPages(result?.data);
}

/** Caches each row of a list as its detail entry, so that its screen opens at once and offline. */
export async function cacheRows<Row extends Job | RepairRequest>(
  endpointName: 'getJob' | 'getRequest',
  lifecycle: ListLifecycle<Row>,
) {
  const { dispatch, getState } = lifecycle;
  const startedAt = Date.now();
  const outdatedRows = (await waitForRows(lifecycle)).filter(({ id }) => {
    const entry = api.endpoints[endpointName].select({ id })(getState());
    return !entry.isLoading && (entry.fulfilledTimeStamp ?? 0) < startedAt;
  });
  const entries = outdatedRows.map((row) => ({ endpointName, arg: { id: row.id }, value: row }));
  dispatch(
    api.util.upsertQueryEntries(entries as Parameters<typeof api.util.upsertQueryEntries>[0]),
  );
}

function listCollectedIds(jobs: Job[]): string[] {
  return jobs.filter(({ status }) => status === 'collected').map(({ id }) => id);
}

/**
 * Collecting a job writes a service record and can raise the vehicle's mileage. `job:updated` carries
 * no status, so this reads it from the list of closed jobs, which `JobOfflineData` keeps subscribed.
 */
export async function invalidateAfterCollection(lifecycle: ListLifecycle<Job>) {
  const previousIds = listCollectedIds(flattenPages(lifecycle.getCacheEntry().data));
  const fetchedIds = listCollectedIds(await waitForRows(lifecycle));
  if (fetchedIds.some((id) => !previousIds.includes(id))) {
    lifecycle.dispatch(api.util.invalidateTags(['ServiceRecords', 'Vehicles']));
  }
}
