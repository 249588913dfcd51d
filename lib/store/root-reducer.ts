import { combineSlices } from '@reduxjs/toolkit';

import { appSlice } from './slices/app-slice';
import { comparisonSlice } from './slices/comparison-slice';
import { importsSlice } from './slices/imports-slice';
import { notificationsSlice } from './slices/notifications-slice';
import { packagesSlice } from './slices/packages-slice';
import { catalogueSlice, pricesSlice } from './slices/refreshable-slices';
import { settingsSlice } from './slices/settings-slice';

export const rootReducer = combineSlices(
  appSlice,
  catalogueSlice,
  comparisonSlice,
  importsSlice,
  notificationsSlice,
  packagesSlice,
  pricesSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
