import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
  persistReducer,
} from 'redux-persist';

/**
 * The format version of everything stored on the phone. When a stored shape changes, raise it and
 * give the slice a migration under the new number.
 */
const STORAGE_VERSION = 1;

type PersistOptions<State> = Omit<PersistConfig<State>, 'key' | 'storage' | 'version'> & {
  migrations?: MigrationManifest;
};

/** Stores a slice under its own key, so that one large slice cannot crowd out another. */
export function persistSlice<State>(
  key: string,
  reducer: Reducer<State>,
  { migrations = {}, ...options }: PersistOptions<State> = {},
) {
  const config: PersistConfig<State> = {
    key,
    storage: AsyncStorage,
    version: STORAGE_VERSION,
    migrate: createMigrate(migrations),
    // After a timeout, the library would overwrite the stored state with the initial one.
    timeout: 0,
    ...options,
  };
  return persistReducer(config, reducer);
}
