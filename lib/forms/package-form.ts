import { MAX_NAME_LENGTH, OFFER_LIMITS } from '@/lib/core/limits';
import { hasSamePrices } from '@/lib/core/pricing/tariff';
import type { Localizer } from '@/lib/i18n/localizer';
import type { Offer, Package, PackageDraft, Tariff, TariffType } from '@/types/package';
import type { CalendarDay } from '@/types/time';

import { createFormSchema, type FormReader } from './form-schema';

export interface PackageFormValues {
  type: TariffType;
  supplier: string;
  name: string;
  fixedCents: string;
  dayCents: string;
  nightCents: string;
  marginCents: string;
  fixedSharePct: string;
  pricesIncludeVat: boolean;
  monthlyFeeEur: string;
  exitFeeEur: string;
  contractEnd: CalendarDay | null;
}

export type PackageFields = Pick<
  PackageDraft,
  'supplier' | 'name' | 'tariff' | 'monthlyFeeEur' | 'exitFeeEur' | 'contractEnd'
>;

/** The saved package or catalogue entry that filled the form. */
type PackageOrigin = Omit<Offer, 'id'> & Pick<Package, 'catalogueId'>;

export const TARIFF_FIELDS = {
  fixed: ['fixedCents'],
  spot: ['marginCents'],
  daynight: ['dayCents', 'nightCents'],
  mixed: ['fixedCents', 'fixedSharePct', 'marginCents'],
} as const satisfies Record<TariffType, (keyof PackageFormValues)[]>;

const EMPTY_OFFER_VALUES = {
  type: 'fixed',
  supplier: '',
  name: '',
  fixedCents: '',
  dayCents: '',
  nightCents: '',
  marginCents: '',
  fixedSharePct: '',
  pricesIncludeVat: true,
  monthlyFeeEur: '',
} as const;

export function toOfferValues(
  { formatInputNumber }: Localizer,
  { tariff, ...offer }: Omit<Offer, 'id'>,
) {
  return {
    type: tariff.type,
    supplier: offer.supplier,
    name: offer.name,
    fixedCents: 'fixedCents' in tariff ? formatInputNumber(tariff.fixedCents) : '',
    dayCents: 'dayCents' in tariff ? formatInputNumber(tariff.dayCents) : '',
    nightCents: 'nightCents' in tariff ? formatInputNumber(tariff.nightCents) : '',
    marginCents: 'marginCents' in tariff ? formatInputNumber(tariff.marginCents) : '',
    fixedSharePct:
      'fixedShare' in tariff ? formatInputNumber(Number((tariff.fixedShare * 100).toFixed(6))) : '',
    pricesIncludeVat: tariff.pricesIncludeVat,
    monthlyFeeEur: offer.monthlyFeeEur > 0 ? formatInputNumber(offer.monthlyFeeEur) : '',
  };
}

export function toPackageFormValues(
  localizer: Localizer,
  saved: Package | undefined,
): PackageFormValues {
  return {
    ...(saved ? toOfferValues(localizer, saved) : EMPTY_OFFER_VALUES),
    exitFeeEur: saved?.exitFeeEur ? localizer.formatInputNumber(saved.exitFeeEur) : '',
    contractEnd: saved?.contractEnd ?? null,
  };
}

function readTariff({ values, readNumber }: FormReader<PackageFormValues>): Tariff {
  const { type, pricesIncludeVat } = values;
  const readRate = (name: 'fixedCents' | 'dayCents' | 'nightCents') =>
    readNumber(name, OFFER_LIMITS.rateCents);
  const readMargin = () => readNumber('marginCents', OFFER_LIMITS.marginCents);
  switch (type) {
    case 'spot':
      return { type, pricesIncludeVat, marginCents: readMargin() };
    case 'fixed':
      return { type, pricesIncludeVat, fixedCents: readRate('fixedCents') };
    case 'daynight':
      return {
        type,
        pricesIncludeVat,
        dayCents: readRate('dayCents'),
        nightCents: readRate('nightCents'),
      };
    case 'mixed':
      return {
        type,
        pricesIncludeVat,
        fixedCents: readRate('fixedCents'),
        marginCents: readMargin(),
        fixedShare: readNumber('fixedSharePct', OFFER_LIMITS.fixedSharePct) / 100,
      };
  }
}

export function createTariffSchema(localizer: Localizer) {
  return createFormSchema(localizer, readTariff);
}

export function createPackageSchema(localizer: Localizer) {
  return createFormSchema<PackageFormValues, PackageFields>(localizer, (reader) => ({
    supplier: reader.readRequiredText('supplier', MAX_NAME_LENGTH),
    name: reader.readText('name', MAX_NAME_LENGTH),
    tariff: readTariff(reader),
    monthlyFeeEur: reader.readOptionalNumber('monthlyFeeEur', OFFER_LIMITS.monthlyFeeEur) ?? 0,
    exitFeeEur: reader.readOptionalNumber('exitFeeEur', OFFER_LIMITS.exitFeeEur),
    contractEnd: reader.values.contractEnd,
  }));
}

/** Returns the fields that the form does not show, kept from `origin` only while they still apply. */
export function inheritOriginFields(fields: PackageFields, origin: PackageOrigin | undefined) {
  if (origin?.supplier !== fields.supplier || origin.tariff.type !== fields.tariff.type) {
    return { catalogueId: null, contractMonths: null, url: null };
  }
  // Prices that the user has edited are their own, and must not prompt a catalogue update.
  const catalogueId = hasSamePrices(origin, fields) ? origin.catalogueId : null;
  return { catalogueId, contractMonths: origin.contractMonths, url: origin.url };
}
