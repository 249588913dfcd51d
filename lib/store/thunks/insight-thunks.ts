import { getLatestYear } from '@/lib/core/comparison/period';
import { buildRiskReport, getRiskPriceRange } from '@/lib/core/comparison/risk';
import { buildUsageReport } from '@/lib/core/comparison/usage-report';
import { assertAllowedByPlan } from '@/lib/core/plan';
import { isFixedRate } from '@/lib/core/pricing/tariff';

import { createThunk } from '../create-thunk';
import { loadPriceHistory, type DownloadObserver } from './price-history-thunks';
import { selectIsPro } from '../selectors/app-selectors';
import { requireDataRange } from '../selectors/import-selectors';
import { selectCatalogueEntries } from '../selectors/package-selectors';

export const loadUsageReport = createThunk(
  async ({ dispatch, getState, repositories }, observer?: DownloadObserver) => {
    const range = getLatestYear(requireDataRange(getState()));
    const { prices, errorCode } = await dispatch(loadPriceHistory(range, observer));
    const consumption = await repositories.readings.loadConsumption(range);
    return { report: buildUsageReport(consumption, prices, getState().settings), errorCode };
  },
);

export const loadRiskReport = createThunk(
  async ({ dispatch, getState, repositories }, observer?: DownloadObserver) => {
    assertAllowedByPlan({ feature: 'risk' }, selectIsPro(getState()));
    const range = getLatestYear(requireDataRange(getState()));
    const { prices, errorCode } = await dispatch(
      loadPriceHistory(getRiskPriceRange(range), observer),
    );
    const consumption = await repositories.readings.loadConsumption(range);
    // The user's own fixed rate is not an offer that can still be signed.
    const signable = getState().packages.filter(
      (saved) => !(saved.isCurrent && isFixedRate(saved.tariff)),
    );
    const offers = [...signable, ...selectCatalogueEntries(getState())];
    return { report: buildRiskReport(consumption, prices, offers, getState().settings), errorCode };
  },
);
