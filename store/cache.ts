import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

import { baseApi, CACHE_STORAGE_KEY } from '@/services/api/base';

import { persistSlice } from './persistence';

type Queries = ReturnType<typeof baseApi.reducer>['queries'];
type QueryEntry = NonNullable<Queries[string]>;

/** Android reads at most 2 MB from one AsyncStorage key, and a character can take 3 bytes. */
export const MAX_CACHE_CHARACTERS = 600_000;

/** The endpoints that stay readable offline. Over the size cap, later ones are dropped first. */
const PERSISTED_ENDPOINTS = [
  'getCatalog',
  'listHotlines',
  'listVehicles',
  'getOwnWorkshop',
  'getDashboard',
  'getDriverProfile',
  'getUnreadCounts',
  'serviceRecordPages',
  'jobPages',
  'requestPages',
  'threadPages',
  'listRequestQuotes',
  'articlePages',
  'favouritePages',
  'getJob',
  'getRequest',
  'openRequestPages',
  'quotePages',
  'notificationPages',
  'getWorkshop',
  'getArticle',
];

const MAX_PERSISTED_PAGES = 3;

function getPriority(entry: QueryEntry): number {
  return PERSISTED_ENDPOINTS.indexOf(entry.endpointName ?? '');
}

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

/** Returns the entries to store, each as fulfilled, since rehydration drops one that is pending. */
export function selectPersistedQueries(queries: Queries): Queries {
  const candidates = Object.entries(queries)
    .flatMap(([key, entry]) => (entry?.data && getPriority(entry) >= 0 ? [{ key, entry }] : []))
    .sort(
      (first, second) =>
        getPriority(first.entry) - getPriority(second.entry) ||
        (second.entry.fulfilledTimeStamp ?? 0) - (first.entry.fulfilledTimeStamp ?? 0),
    );
  const persistedQueries: Queries = {};
  let characterCount = 0;
  for (const { key, entry } of candidates) {
    const data = limitPages(entry.data);
    const persistedEntry = { ...entry, data, status: QueryStatus.fulfilled, error: undefined };
    const entrySize = key.length + JSON.stringify(persistedEntry).length;
    if (characterCount + entrySize > MAX_CACHE_CHARACTERS) continue;
    characterCount += entrySize;
    persistedQueries[key] = persistedEntry as QueryEntry;
  }
  return persistedQueries;
}

export const cacheReducer = persistSlice(CACHE_STORAGE_KEY, baseApi.reducer, {
  whitelist: ['queries'],
  transforms: [createTransform(selectPersistedQueries, null)],
  // The API merges the stored entries itself, in extractRehydrationInfo.
  stateReconciler: false,
  throttle: 250,
});
