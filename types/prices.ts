import type { Instant } from './time';

export interface SpotPrice {
  periodStart: Instant;
  /** Excludes VAT. */
  eurPerMWh: number;
  resolutionMin: 15 | 60;
}

export interface PriceCache {
  prices: SpotPrice[];
  fetchedAt: Instant;
}
