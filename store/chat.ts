import type { Reducer } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import { limitConversations } from '@/services/chat/cacheLimit';

import { conversationsSlice } from './conversations';
import { messageQueueSlice } from './messageQueue';
import { persistSlice } from './persistence';
import { sessionEnded } from './session';

// The slices themselves import nothing of the phone, so that tests can also run them in Node.

function resetOnSessionEnd<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action);
}

export const messageQueueReducer = persistSlice(
  'messageQueue',
  resetOnSessionEnd(messageQueueSlice.reducer),
);

export const conversationsReducer = persistSlice(
  'conversations',
  resetOnSessionEnd(conversationsSlice.reducer),
  {
    transforms: [createTransform(limitConversations, null, { whitelist: ['byThreadId'] })],
    throttle: 250,
  },
);
