import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode } from '@/lib/core/errors';

import { resetState, type StoredState } from './reset-state';

interface RefreshableState<Data> {
  data: Data | null;
  isRefreshing: boolean;
  errorCode: ErrorCode | null;
}

/** Remote data that stays on show from storage while it is refreshed, and when a refresh fails. */
function createRefreshableSlice<Name extends string, Data>(
  name: Name,
  getStoredData: (stored: StoredState) => Data | null,
) {
  const createIdleState = (data: Data | null): RefreshableState<Data> => ({
    data,
    isRefreshing: false,
    errorCode: null,
  });
  return createSlice({
    name,
    initialState: createIdleState(null),
    reducers: {
      startRefresh(state) {
        state.isRefreshing = true;
      },
      completeRefresh: (_state, { payload }: PayloadAction<Data>) => createIdleState(payload),
      failRefresh(state, { payload }: PayloadAction<ErrorCode>) {
        state.isRefreshing = false;
        state.errorCode = payload;
      },
    },
    extraReducers: (builder) =>
      builder.addCase(resetState, (_state, { payload }) => createIdleState(getStoredData(payload))),
  });
}

/** Today's and tomorrow's prices only. Price history stays in SQLite. */
export const pricesSlice = createRefreshableSlice('prices', (stored) => stored.priceCache);

export const catalogueSlice = createRefreshableSlice('catalogue', (stored) => stored.catalogue);
