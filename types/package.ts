import type { CalendarDay, Instant } from './time';

/** Prices are in cents per kWh. `fixedShare` is the fraction of each kWh billed at `fixedCents`. */
export type Tariff = { pricesIncludeVat: boolean } & (
  | { type: 'spot'; marginCents: number }
  | { type: 'fixed'; fixedCents: number }
  | { type: 'daynight'; dayCents: number; nightCents: number }
  | { type: 'mixed'; fixedCents: number; marginCents: number; fixedShare: number }
);

export type TariffType = Tariff['type'];

/** The fields that a catalogue entry and a saved package share. */
export interface Offer {
  id: string;
  supplier: string;
  name: string;
  tariff: Tariff;
  /** Includes VAT when `tariff.pricesIncludeVat` is true. */
  monthlyFeeEur: number;
  contractMonths: number | null;
  url: string | null;
}

export interface Package extends Offer {
  isCurrent: boolean;
  contractEnd: CalendarDay | null;
  exitFeeEur: number | null;
  catalogueId: string | null;
  createdAt: Instant;
}

export type PackageDraft = Omit<Package, 'createdAt'>;

export interface CatalogueEntry extends Offer {
  validAsOf: CalendarDay;
  /** The feed could not re-read this supplier's prices. */
  isUnconfirmed: boolean;
}

export interface Catalogue {
  version: string;
  entries: CatalogueEntry[];
}

export interface StoredCatalogue extends Catalogue {
  fetchedAt: Instant;
}
