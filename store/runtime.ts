import { createListenerMiddleware } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { baseApi, sessionRejected } from '@/services/api/base';
import type { Session, User } from '@/services/api/generated';
import type { Device } from '@/services/device/types';

import { type AppStore, createAppStore, type RootState } from './index';
import { sessionEnded, sessionStarted } from './session';

/** The store with what persists it. */
export interface Runtime {
  device: Device;
  store: AppStore;
  persistor: Persistor;
}

/** Creates the store and restores what the phone holds. */
export async function createRuntime(device: Device): Promise<Runtime> {
  const listeners = createListenerMiddleware<RootState>();
  const store = createAppStore(device, listeners.middleware);
  const [persistor, token] = await Promise.all([restoreState(store), device.tokenStore.load()]);
  const runtime = { device, store, persistor };
  listeners.startListening({
    actionCreator: sessionRejected,
    async effect({ payload: rejectedToken }) {
      // A slow call of the previous account must not sign out the current one.
      if (rejectedToken === store.getState().session.token) await endSession(runtime);
    },
  });
  listeners.startListening({
    predicate: (_, state, previousState) =>
      hasLeftWorkshop(previousState.session.user, state.session.user),
    effect: () => clearWorkshopData(runtime),
  });

  const { user } = store.getState().session;
  if (token && user) store.dispatch(sessionStarted({ token, user }));
  // One without the other is left by a reinstall or by an interrupted sign-out.
  else if (token || user) await endSession(runtime);
  return runtime;
}

function restoreState(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

export async function startSession({ device, store, persistor }: Runtime, session: Session) {
  await device.tokenStore.save(session.token);
  store.dispatch(sessionStarted(session));
  await persistor.flush();
}

/** Removes everything of the account from the phone. It does not call the server. */
export async function endSession({ device, store, persistor }: Runtime) {
  await device.tokenStore.clear();
  store.dispatch(sessionEnded());
  store.dispatch(baseApi.util.resetApiState());
  await persistor.flush();
  // Neither may keep the other from running; invalidating a push token fails offline.
  await Promise.allSettled([device.files.clear(), device.notifications.clear()]);
}

function hasLeftWorkshop(previousUser: User | null, user: User | null): boolean {
  return !!user && !!previousUser?.workshopId && user.workshopId !== previousUser.workshopId;
}

/** Removes what was cached and queued, which belongs to the workshop, and keeps the session. */
async function clearWorkshopData({ device, store }: Runtime) {
  const { token, user } = store.getState().session;
  if (!token || !user) return;
  store.dispatch(sessionEnded());
  store.dispatch(baseApi.util.resetApiState());
  store.dispatch(sessionStarted({ token, user }));
  await device.files.clear();
}
