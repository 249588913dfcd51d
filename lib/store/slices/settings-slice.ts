import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/core/settings';

import { resetState } from './reset-state';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { setSettings: (_state, { payload }: PayloadAction<Settings>) => payload },
  extraReducers: (builder) =>
    builder.addCase(resetState, (_state, { payload }) => payload.settings),
});

export const { setSettings } = settingsSlice.actions;
