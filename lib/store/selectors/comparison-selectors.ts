import { createSelector } from '@reduxjs/toolkit';

import { buildReport } from '@/lib/core/comparison/report';
import { isAllowedByPlan } from '@/lib/core/plan';

import type { RootState } from '../root-reducer';
import { selectIsPro, selectVatPct } from './app-selectors';
import {
  selectAlternatives,
  selectCatalogueEntries,
  selectCurrentPackage,
} from './package-selectors';

export const selectAnalysis = (state: RootState) => state.comparison.run?.analysis ?? null;

/** Changes when a run starts and when it ends. Null while there is no run. */
export const selectRunStage = ({ comparison: { run } }: RootState) =>
  run && `${run.id}-${run.isRunning}`;

const selectReportInput = createSelector(
  [selectAnalysis, selectCurrentPackage, selectCatalogueEntries, selectVatPct],
  (analysis, current, catalogueOffers, vatPct) =>
    analysis && { analysis, current, catalogueOffers, vatPct },
);

/** The current package against the saved alternatives that the plan allows. */
export const selectReport = createSelector(
  [selectReportInput, selectAlternatives],
  (input, alternatives) => {
    const unlocked = alternatives.filter(({ isLocked }) => !isLocked).map(({ saved }) => saved);
    return input && buildReport({ ...input, alternatives: unlocked });
  },
);

/** The current package against every catalogue entry. */
export const selectMarketReport = createSelector(
  [selectReportInput, selectIsPro],
  (input, isPro) => {
    if (!input?.catalogueOffers.length || !isAllowedByPlan({ feature: 'market' }, isPro)) {
      return null;
    }
    return buildReport({ ...input, alternatives: input.catalogueOffers });
  },
);
