import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Session, type User } from '@/services/api/generated';

import { persistSlice } from './persistence';

interface SessionState {
  /** Persisted in the token store, never with the rest of the state. */
  token: string | null;
  user: User | null;
}

const initialState: SessionState = { token: null, user: null };

/** Every slice that holds data of the account resets on this action. */
export const sessionEnded = createAction('session/ended');

const isUserResponse = isAnyOf(
  api.endpoints.getCurrentUser.matchFulfilled,
  api.endpoints.registerUser.matchFulfilled,
  api.endpoints.updateCurrentUser.matchFulfilled,
  api.endpoints.verifyContactCode.matchFulfilled,
);

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, action: PayloadAction<Session>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
    builder.addMatcher(isUserResponse, (state, { payload: user }) => {
      // A slow response can belong to the previous account.
      if (state.user?.id === user.id) state.user = user;
    });
  },
});

export const { sessionStarted } = sessionSlice.actions;

export const sessionReducer = persistSlice('session', sessionSlice.reducer, {
  whitelist: ['user'],
});
