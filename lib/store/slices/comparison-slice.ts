import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PeriodAnalysis } from '@/lib/core/comparison/analysis';
import type { Period } from '@/lib/core/comparison/period';
import type { ErrorCode } from '@/lib/core/errors';
import { FREE_PERIOD, isAllowedByPlan } from '@/lib/core/plan';
import { isSameSchedule, type DaySchedule } from '@/lib/core/pricing/day-schedule';

import { setImports } from './imports-slice';
import { resetState } from './reset-state';
import { setSettings } from './settings-slice';

interface ComparisonRun {
  id: string;
  schedule: DaySchedule;
  isRunning: boolean;
  /** The downloaded fraction of the missing prices. Null when nothing is being downloaded. */
  progress: number | null;
  analysis: PeriodAnalysis | null;
  /** Next to an analysis, it means that some missing prices could not be downloaded. */
  errorCode: ErrorCode | null;
}

interface ComparisonState {
  period: Period;
  run: ComparisonRun | null;
}

const initialState: ComparisonState = { period: FREE_PERIOD, run: null };

/**
 * A run is discarded as soon as one of its inputs changes. Packages and VAT are not among them:
 * costs are derived from the analysis by a selector.
 */
export const comparisonSlice = createSlice({
  name: 'comparison',
  initialState,
  reducers: {
    setPeriod: (_state, { payload }: PayloadAction<Period>) => ({ period: payload, run: null }),
    startRun(state, { payload }: PayloadAction<Pick<ComparisonRun, 'id' | 'schedule'>>) {
      state.run = { ...payload, isRunning: true, progress: null, analysis: null, errorCode: null };
    },
    /** Ignored for a run that has been discarded or superseded. */
    updateRun(state, { payload }: PayloadAction<Partial<ComparisonRun> & { id: string }>) {
      if (state.run?.id === payload.id) Object.assign(state.run, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(resetState, () => initialState)
      .addCase(setImports, (state) => {
        state.run = null;
      })
      .addCase(setSettings, (state, { payload: settings }) => {
        if (!isAllowedByPlan({ feature: 'period', period: state.period }, settings.proUnlocked)) {
          return initialState;
        }
        if (state.run && !isSameSchedule(state.run.schedule, settings)) state.run = null;
        return state;
      }),
});

export const { setPeriod, startRun, updateRun } = comparisonSlice.actions;
