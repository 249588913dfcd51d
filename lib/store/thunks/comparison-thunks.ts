import { nanoid } from '@reduxjs/toolkit';

import { analyzePeriod, getRequiredPriceRange } from '@/lib/core/comparison/analysis';
import { assertValidPeriod, getPeriodRange, type Period } from '@/lib/core/comparison/period';
import { getErrorCode } from '@/lib/core/errors';
import { assertAllowedByPlan } from '@/lib/core/plan';

import { createThunk } from '../create-thunk';
import { loadPriceHistory } from './price-history-thunks';
import { selectIsPro } from '../selectors/app-selectors';
import { selectAnalysis } from '../selectors/comparison-selectors';
import { requireDataRange } from '../selectors/import-selectors';
import { setPeriod, startRun, updateRun } from '../slices/comparison-slice';

export const changePeriod = createThunk(async ({ dispatch, getState }, period: Period) => {
  assertAllowedByPlan({ feature: 'period', period }, selectIsPro(getState()));
  assertValidPeriod(period, requireDataRange(getState()));
  dispatch(setPeriod(period));
});

export const runComparison = createThunk(async ({ dispatch, getState, repositories }) => {
  const { comparison, settings } = getState();
  if (comparison.run?.isRunning) return;
  const id = nanoid();
  dispatch(startRun({ id, schedule: settings }));
  try {
    assertAllowedByPlan({ feature: 'period', period: comparison.period }, settings.proUnlocked);
    const dataRange = requireDataRange(getState());
    assertValidPeriod(comparison.period, dataRange);
    const range = getPeriodRange(comparison.period, dataRange);
    const [consumption, { prices, errorCode }] = await Promise.all([
      repositories.readings.loadConsumption(range),
      dispatch(
        loadPriceHistory(getRequiredPriceRange(range), {
          onProgress: (progress) => dispatch(updateRun({ id, progress })),
          isAbandoned: () => getState().comparison.run?.id !== id,
        }),
      ),
    ]);
    const analysis = analyzePeriod(consumption, prices, settings);
    dispatch(updateRun({ id, isRunning: false, progress: null, analysis, errorCode }));
  } catch (error) {
    dispatch(updateRun({ id, isRunning: false, progress: null, errorCode: getErrorCode(error) }));
  }
});

/** The market is priced from the same analysis as the saved packages, so a finished run is reused. */
export const runMarketComparison = createThunk(async ({ dispatch, getState }) => {
  assertAllowedByPlan({ feature: 'market' }, selectIsPro(getState()));
  if (!selectAnalysis(getState())) await dispatch(runComparison());
});
