import { createAction } from '@reduxjs/toolkit';

import type { Settings } from '@/lib/core/settings';
import type { ImportRecord } from '@/types/consumption';
import type { AlertState, Reminder } from '@/types/notifications';
import type { Package, StoredCatalogue } from '@/types/package';
import type { PriceCache } from '@/types/prices';
import type { Instant } from '@/types/time';

/** What launch reads from storage. It holds no readings and no price history. */
export interface StoredState {
  now: Instant;
  settings: Settings;
  wereSettingsCorrupt: boolean;
  priceCache: PriceCache | null;
  packages: Package[];
  imports: ImportRecord[];
  catalogue: StoredCatalogue | null;
  reminders: Reminder[];
  alert: AlertState | null;
}

/** Resets every slice to what is stored: at launch, and after all data is deleted. */
export const resetState = createAction<StoredState>('resetState');
