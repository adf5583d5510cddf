import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { baseApi } from '@/services/api/base';

import type { Runtime } from './runtime';

/** RTK Query does not refetch a query in flight, though its response can predate a missed event. */
function repeatRunningQueries(store: Runtime['store']) {
  for (const query of store.dispatch(baseApi.util.getRunningQueriesThunk())) {
    void query.then(() => query.refetch());
  }
}

/** Tells RTK Query when to catch up: in the foreground, and when the network or the socket returns. */
export function listenForCatchUp({ store, persistor }: Runtime): () => void {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
      if (appState === 'background') void persistor.flush();
    });
    let previous = store.getState().connection;
    const unsubscribe = store.subscribe(() => {
      const current = store.getState().connection;
      const hasReconnected =
        (previous.isOffline && !current.isOffline) ||
        (!previous.isSocketConnected && current.isSocketConnected);
      previous = current;
      if (!hasReconnected) return;
      repeatRunningQueries(store);
      dispatch(onOnline());
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  });
}
