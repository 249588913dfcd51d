import { createSelector } from '@reduxjs/toolkit';

import { findChangedEntry } from '@/lib/core/catalogue';
import { isAllowedByPlan } from '@/lib/core/plan';
import type { CatalogueEntry, Package } from '@/types/package';

import type { RootState } from '../root-reducer';
import { selectIsPro } from './app-selectors';

export interface Alternative {
  saved: Package;
  /** Beyond the Free plan's limit: kept, but not compared. */
  isLocked: boolean;
  changedEntry: CatalogueEntry | undefined;
}

const NO_ENTRIES: CatalogueEntry[] = [];

export const selectCatalogueEntries = (state: RootState) =>
  state.catalogue.data?.entries ?? NO_ENTRIES;

export const selectCurrentPackage = (state: RootState) =>
  state.packages.find((saved) => saved.isCurrent) ?? null;

export const selectAlternatives = createSelector(
  [(state: RootState) => state.packages, selectIsPro, selectCatalogueEntries],
  (packages, isPro, entries): Alternative[] =>
    packages
      .filter((saved) => !saved.isCurrent)
      .map((saved, index) => ({
        saved,
        isLocked: !isAllowedByPlan({ feature: 'alternatives', count: index + 1 }, isPro),
        changedEntry: findChangedEntry(saved, entries),
      })),
);
