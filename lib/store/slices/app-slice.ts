import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode } from '@/lib/core/errors';
import type { Instant } from '@/types/time';

import { resetState } from './reset-state';

interface AppState {
  isReady: boolean;
  startupErrorCode: ErrorCode | null;
  wereSettingsCorrupt: boolean;
  /** The time that screens render. It advances each quarter hour and on return to the app. */
  now: Instant;
}

const initialState: AppState = {
  isReady: false,
  startupErrorCode: null,
  wereSettingsCorrupt: false,
  now: 0,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    failStartup(state, { payload }: PayloadAction<ErrorCode>) {
      state.startupErrorCode = payload;
    },
    setNow(state, { payload }: PayloadAction<Instant>) {
      state.now = payload;
    },
    dismissSettingsNotice(state) {
      state.wereSettingsCorrupt = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(resetState, (_state, { payload: { now, wereSettingsCorrupt } }) => ({
      isReady: true,
      startupErrorCode: null,
      wereSettingsCorrupt,
      now,
    })),
});

export const { failStartup, setNow, dismissSettingsNotice } = appSlice.actions;
