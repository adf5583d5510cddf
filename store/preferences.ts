import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { persistSlice } from './persistence';
import { sessionEnded } from './session';

interface PreferencesState {
  insurerHotlineId: string | null;
}

const initialState: PreferencesState = { insurerHotlineId: null };

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    insurerChosen(state, action: PayloadAction<string | null>) {
      state.insurerHotlineId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { insurerChosen } = preferencesSlice.actions;

export const preferencesReducer = persistSlice('preferences', preferencesSlice.reducer);
