import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, isSocketConnected: false },
  reducers: {
    networkChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
    socketChanged(state, action: PayloadAction<{ isConnected: boolean }>) {
      state.isSocketConnected = action.payload.isConnected;
    },
  },
});

export const { networkChanged, socketChanged } = connectionSlice.actions;
