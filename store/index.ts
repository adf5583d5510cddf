import { configureStore, type Middleware } from '@reduxjs/toolkit';

import { baseApi } from '@/services/api/base';
import type { Device } from '@/services/device/types';

import { cacheReducer } from './cache';
import { conversationsReducer, messageQueueReducer } from './chat';
import { connectionSlice } from './connection';
import { notificationPromptReducer } from './notificationPrompt';
import { preferencesReducer } from './preferences';
import { sessionReducer } from './session';

export function createAppStore(device: Device, listenerMiddleware: Middleware) {
  return configureStore({
    reducer: {
      api: cacheReducer,
      connection: connectionSlice.reducer,
      conversations: conversationsReducer,
      messageQueue: messageQueueReducer,
      notificationPrompt: notificationPromptReducer,
      preferences: preferencesReducer,
      session: sessionReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: device },
        // Both checks walk the whole cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
