import { createSelector } from '@reduxjs/toolkit';

import { getCalendarDay } from '@/lib/core/time/tallinn-calendar';
import { getLocalizer } from '@/lib/i18n/localizer';

import type { RootState } from '../root-reducer';

export const selectNow = (state: RootState) => state.app.now;
export const selectToday = createSelector([selectNow], getCalendarDay);
export const selectVatPct = (state: RootState) => state.settings.vatPct;
export const selectIsPro = (state: RootState) => state.settings.proUnlocked;
export const selectLocalizer = (state: RootState) => getLocalizer(state.settings.language);
