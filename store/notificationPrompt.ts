import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { persistSlice } from './persistence';
import { sessionEnded } from './session';

export type PromptReason = 'request' | 'expiry' | 'workshop';

interface NotificationPromptState {
  pendingReason: PromptReason | null;
  /** Each reason prompts once. */
  answeredReasons: PromptReason[];
}

const initialState: NotificationPromptState = { pendingReason: null, answeredReasons: [] };

const notificationPromptSlice = createSlice({
  name: 'notificationPrompt',
  initialState,
  reducers: {
    promptRequested(state, { payload: reason }: PayloadAction<PromptReason>) {
      if (!state.answeredReasons.includes(reason)) state.pendingReason = reason;
    },
    promptAnswered(state) {
      if (state.pendingReason) state.answeredReasons.push(state.pendingReason);
      state.pendingReason = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { promptRequested, promptAnswered } = notificationPromptSlice.actions;

export const notificationPromptReducer = persistSlice(
  'notificationPrompt',
  notificationPromptSlice.reducer,
  { whitelist: ['answeredReasons'] },
);
