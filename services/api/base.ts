import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { getErrorCode } from './errors';
import type { Device } from '../device/types';

export const CACHE_STORAGE_KEY = 'cache';

const REQUEST_TIMEOUT_MS = 20_000;

const TAG_TYPES = [
  'Blocks',
  'Dashboard',
  'DriverProfile',
  'Favourites',
  'Jobs',
  'Notifications',
  'Quotes',
  'Requests',
  'Reviews',
  'ServiceRecords',
  'Staff',
  'Threads',
  'UnreadCounts',
  'User',
  'Vehicles',
  'Workshops',
] as const;

type TagType = (typeof TAG_TYPES)[number];
type CacheState = CombinedState<EndpointDefinitions, TagType, 'api'>;

/** The server no longer accepts the session whose token is the payload. */
export const sessionRejected = createAction<string>('api/sessionRejected');

const baseQuery: BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError> = async (request, api) => {
  const { token } = (api.getState() as { session: { token: string | null } }).session;
  const result = await fetchBaseQuery({
    baseUrl: (api.extra as Device).apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })(request, api, {});
  if (token && getErrorCode(result.error) === 'signed_out') api.dispatch(sessionRejected(token));
  return result;
};

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // Cached data shows at once, also offline, and is refreshed behind it.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo(action) {
    if (action.type !== REHYDRATE || action.key !== CACHE_STORAGE_KEY || !action.payload) return;
    const { queries } = action.payload as Partial<CacheState>;
    return {
      queries: queries ?? {},
      mutations: {},
      provided: { tags: {}, keys: {} },
    } as CacheState;
  },
  endpoints: () => ({}),
});

/**
 * Makes a query hook catch up on reconnect and on return to the foreground. These are set on each
 * hook because, set on the API, they delete the cache entries that no screen is showing.
 */
export const REFETCH_OPTIONS = { refetchOnReconnect: true, refetchOnFocus: true } as const;
