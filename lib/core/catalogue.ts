import type { CatalogueEntry, Offer, Package, TariffType } from '@/types/package';
import type { CalendarDay } from '@/types/time';

import { hasSamePrices } from './pricing/tariff';
import { countDaysBetween } from './time/calendar-day';

const MAX_ENTRY_AGE_DAYS = 60;
const SHORT_CONTRACT_MONTHS = 12;

export const CONTRACT_LENGTH_FILTERS = ['all', 'short', 'long', 'unstated'] as const;

export interface OfferFilter {
  type: TariffType | 'all';
  contractLength: (typeof CONTRACT_LENGTH_FILTERS)[number];
}

export const NO_FILTER: OfferFilter = { type: 'all', contractLength: 'all' };

export function isEntryOutdated(entry: CatalogueEntry, today: CalendarDay): boolean {
  return countDaysBetween(entry.validAsOf, today) > MAX_ENTRY_AGE_DAYS;
}

export function groupBySupplier(entries: readonly CatalogueEntry[]) {
  const suppliers = [...new Set(entries.map((entry) => entry.supplier))];
  return suppliers.map((supplier) => ({
    supplier,
    data: entries.filter((entry) => entry.supplier === supplier),
  }));
}

/** Catalogue ids come and go, so a saved package holds a copy of the entry's terms. */
export function copyEntryTerms(entry: CatalogueEntry) {
  const { id, supplier, name, tariff, monthlyFeeEur, contractMonths, url } = entry;
  return { catalogueId: id, supplier, name, tariff, monthlyFeeEur, contractMonths, url };
}

/** Returns the entry that `saved` was copied from, if its prices have changed since. */
export function findChangedEntry(
  saved: Package,
  entries: readonly CatalogueEntry[],
): CatalogueEntry | undefined {
  return entries.find((entry) => entry.id === saved.catalogueId && !hasSamePrices(entry, saved));
}

function classifyContractLength({ contractMonths }: Offer): OfferFilter['contractLength'] {
  if (contractMonths === null) return 'unstated';
  return contractMonths <= SHORT_CONTRACT_MONTHS ? 'short' : 'long';
}

export function matchesFilter(offer: Offer, { type, contractLength }: OfferFilter): boolean {
  return (
    (type === 'all' || offer.tariff.type === type) &&
    (contractLength === 'all' || classifyContractLength(offer) === contractLength)
  );
}
