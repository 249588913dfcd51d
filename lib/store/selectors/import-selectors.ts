import { createSelector } from '@reduxjs/toolkit';

import { AppError } from '@/lib/core/errors';
import { getEnclosingRange } from '@/lib/core/time/range';
import type { TimeRange } from '@/types/time';

import type { RootState } from '../root-reducer';

export const selectImports = (state: RootState) => state.imports.records;

/** From the oldest reading's start to the newest reading's end. Null when nothing is imported. */
export const selectDataRange = createSelector([selectImports], getEnclosingRange);

export const selectLatestApiImport = (state: RootState) =>
  selectImports(state).find((record) => record.source === 'api');

export function requireDataRange(state: RootState): TimeRange {
  const dataRange = selectDataRange(state);
  if (!dataRange) throw new AppError('no-consumption', 'no import is stored');
  return dataRange;
}
