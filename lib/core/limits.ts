import { z } from 'zod/v3';

/** Both bounds are inclusive. */
export interface NumberLimits {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 120;

/** Plausibility bounds, shared by the package form and the catalogue parser. */
export const OFFER_LIMITS = {
  // The minimum also refuses a rate typed in euros, such as 0.12.
  rateCents: { min: 1, max: 200 },
  marginCents: { min: -20, max: 50 },
  fixedSharePct: { min: 0, max: 100 },
  monthlyFeeEur: { min: 0, max: 100 },
  exitFeeEur: { min: 0, max: 10_000 },
} satisfies Record<string, NumberLimits>;

/** In EUR/MWh, well beyond the exchange's own limits in both directions. */
export const SPOT_PRICE_LIMITS: NumberLimits = { min: -20_000, max: 20_000 };

/** Far above any household connection; a larger reading is corrupt. */
export const MAX_READING_KWH = 10_000;

export function createBoundedSchema({ min, max }: NumberLimits) {
  return z.number().min(min).max(max);
}
