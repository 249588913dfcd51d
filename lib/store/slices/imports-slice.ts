import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportRecord } from '@/types/consumption';

import { resetState } from './reset-state';

interface ImportsState {
  /** Newest first. */
  records: ImportRecord[];
  /** The key itself never enters the store. */
  hasApiKey: boolean;
}

const initialState: ImportsState = { records: [], hasApiKey: false };

export const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    setImports(state, { payload }: PayloadAction<ImportRecord[]>) {
      state.records = payload;
    },
    setHasApiKey(state, { payload }: PayloadAction<boolean>) {
      state.hasApiKey = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(resetState, (_state, { payload }) => ({
      ...initialState,
      records: payload.imports,
    })),
});

export const { setImports, setHasApiKey } = importsSlice.actions;
