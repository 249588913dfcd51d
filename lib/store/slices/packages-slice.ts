import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Package } from '@/types/package';

import { resetState } from './reset-state';

const initialState: Package[] = [];

export const packagesSlice = createSlice({
  name: 'packages',
  initialState,
  reducers: { setPackages: (_state, { payload }: PayloadAction<Package[]>) => payload },
  extraReducers: (builder) =>
    builder.addCase(resetState, (_state, { payload }) => payload.packages),
});

export const { setPackages } = packagesSlice.actions;
