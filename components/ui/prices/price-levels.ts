import type { PriceLevel } from '@/lib/core/prices/day-prices';

import type { ChartColumn } from '../charts/chart-model';

/** Each level has a shape as well as a colour. */
export const LEVEL_MARKERS = {
  cheap: { icon: 'cheap', tone: 'success' },
  normal: undefined,
  expensive: { icon: 'expensive', tone: 'danger' },
} satisfies Record<PriceLevel, ChartColumn['marker']>;
