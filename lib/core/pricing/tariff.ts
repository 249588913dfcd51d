import type { Offer, Tariff } from '@/types/package';

export const TARIFF_TYPES = ['fixed', 'spot', 'daynight', 'mixed'] satisfies Tariff['type'][];
export const CENTS_PER_EUR = 100;
export const KWH_PER_MWH = 1000;

/** Every tariff is linear in these sums, so one pass over the hours prices any number of tariffs. */
export interface Usage {
  kWh: number;
  /** The part of `kWh` consumed at the day rate. */
  dayKWh: number;
  /** Σ kWh × spot price, without margin or VAT. */
  spotEur: number;
}

function addVat(amount: number, vatPct: number): number {
  return amount * (1 + vatPct / 100);
}

/** Converts one of `tariff`'s own amounts (rate, margin or fee) to the amount with VAT. */
export function toGrossAmount(amount: number, tariff: Tariff, vatPct: number): number {
  return tariff.pricesIncludeVat ? amount : addVat(amount, vatPct);
}

/** Returns the energy cost of `usage` with VAT. Every cost and price in the app comes from here. */
export function getEnergyCostEur(tariff: Tariff, usage: Usage, vatPct: number): number {
  const chargeRate = (kWh: number, cents: number) =>
    (kWh * toGrossAmount(cents, tariff, vatPct)) / CENTS_PER_EUR;
  const chargeSpot = (marginCents: number) =>
    addVat(usage.spotEur, vatPct) + chargeRate(usage.kWh, marginCents);

  switch (tariff.type) {
    case 'spot':
      return chargeSpot(tariff.marginCents);
    case 'fixed':
      return chargeRate(usage.kWh, tariff.fixedCents);
    case 'daynight':
      return (
        chargeRate(usage.dayKWh, tariff.dayCents) +
        chargeRate(usage.kWh - usage.dayKWh, tariff.nightCents)
      );
    case 'mixed':
      return (
        tariff.fixedShare * chargeRate(usage.kWh, tariff.fixedCents) +
        (1 - tariff.fixedShare) * chargeSpot(tariff.marginCents)
      );
  }
}

/** Returns null when `kWh` is zero. */
export function getEffectiveCents(costEur: number, kWh: number): number | null {
  return kWh > 0 ? (costEur / kWh) * CENTS_PER_EUR : null;
}

/** True when the cost does not depend on the spot price. */
export function isFixedRate(tariff: Tariff): boolean {
  return tariff.type === 'fixed' || tariff.type === 'daynight';
}

export function isSameTariff(first: Tariff, second: Tariff): boolean {
  const secondFields = new Map(Object.entries(second));
  return Object.entries(first).every(([field, value]) => secondFields.get(field) === value);
}

type OfferPrices = Pick<Offer, 'tariff' | 'monthlyFeeEur'>;

export function hasSamePrices(first: OfferPrices, second: OfferPrices): boolean {
  return isSameTariff(first.tariff, second.tariff) && first.monthlyFeeEur === second.monthlyFeeEur;
}
