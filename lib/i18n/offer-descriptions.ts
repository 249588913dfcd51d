import { toGrossAmount } from '@/lib/core/pricing/tariff';
import type { Offer, Tariff } from '@/types/package';

import type { Localizer } from './localizer';

/** A package entered by hand may have no name. */
export function formatOfferName({ t }: Localizer, offer: Offer): string {
  return offer.name || t(`tariff.type.${offer.tariff.type}`);
}

/** Supplier and name, without repeating a supplier that the name starts with. */
export function formatOfferTitle(localizer: Localizer, offer: Offer): string {
  const { name } = offer;
  if (name === '') return offer.supplier;
  return name.startsWith(offer.supplier)
    ? name
    : localizer.t('tariff.title', { supplier: offer.supplier, name });
}

/** The prices with VAT, as on a bill. */
export function describeTariff(
  { t, formatCents, formatPercent }: Localizer,
  tariff: Tariff,
  vatPct: number,
): string {
  const formatGross = (cents: number) => formatCents(toGrossAmount(cents, tariff, vatPct));
  switch (tariff.type) {
    case 'spot':
      return t('tariff.spotPrices', { margin: formatGross(tariff.marginCents) });
    case 'fixed':
      return formatGross(tariff.fixedCents);
    case 'daynight':
      return t('tariff.dayNightPrices', {
        day: formatGross(tariff.dayCents),
        night: formatGross(tariff.nightCents),
      });
    case 'mixed':
      return t('tariff.mixedPrices', {
        share: formatPercent(tariff.fixedShare * 100),
        price: formatGross(tariff.fixedCents),
        margin: formatGross(tariff.marginCents),
      });
  }
}

/** The monthly fee with VAT and, when known, the contract length. */
export function describeTerms({ t, formatEur }: Localizer, offer: Offer, vatPct: number): string {
  const amount = formatEur(toGrossAmount(offer.monthlyFeeEur, offer.tariff, vatPct));
  const fee =
    offer.monthlyFeeEur > 0 ? t('tariff.monthlyFee', { amount }) : t('tariff.noMonthlyFee');
  return offer.contractMonths === null
    ? fee
    : `${fee} · ${t('units.months', { count: offer.contractMonths })}`;
}
