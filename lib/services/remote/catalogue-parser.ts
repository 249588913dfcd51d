import { z } from 'zod/v3';

import { AppError } from '@/lib/core/errors';
import { createBoundedSchema, MAX_NAME_LENGTH, OFFER_LIMITS } from '@/lib/core/limits';
import { CENTS_PER_EUR } from '@/lib/core/pricing/tariff';
import { getCalendarDay } from '@/lib/core/time/tallinn-calendar';
import type { Catalogue, CatalogueEntry } from '@/types/package';

const MAX_ENTRY_COUNT = 1000;

const labelSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const rateSchema = createBoundedSchema(OFFER_LIMITS.rateCents);
const marginSchema = createBoundedSchema(OFFER_LIMITS.marginCents);
const pricesIncludeVat = z.boolean();

const tariffSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('spot'), marginCents: marginSchema, pricesIncludeVat }),
  z.object({ type: z.literal('fixed'), fixedCents: rateSchema, pricesIncludeVat }),
  z.object({
    type: z.literal('daynight'),
    dayCents: rateSchema,
    nightCents: rateSchema,
    pricesIncludeVat,
  }),
  z.object({
    type: z.literal('mixed'),
    fixedCents: rateSchema,
    marginCents: marginSchema,
    fixedShare: z.number().min(0).max(1),
    pricesIncludeVat,
  }),
]);

const detailsSchema = z.object({
  id: labelSchema,
  supplier: labelSchema,
  name: labelSchema,
  monthlyFeeEur: createBoundedSchema(OFFER_LIMITS.monthlyFeeEur).default(0),
  contractMonths: z.number().int().min(1).max(240).nullable().catch(null),
  validAsOf: z
    .string()
    .regex(/^2\d{3}-/)
    .transform(Date.parse)
    .pipe(z.number())
    .transform(getCalendarDay),
  // An entry with any other link is still a valid offer; it only loses the link.
  url: z
    .string()
    .max(2000)
    .regex(/^https:\/\/\S+$/i)
    .nullable()
    .catch(null),
  isUnconfirmed: z.boolean().catch(false),
});

const entryListFileSchema = z.object({ version: labelSchema, entries: z.array(z.unknown()) });

const feedPackageSchema = z
  .object({ monthly_fee_cents: z.number().nullish() })
  .passthrough()
  .transform((item) => ({
    id: item.id,
    name: item.name,
    type: item.type === 'day_night' ? 'daynight' : item.type,
    fixedCents: item.rate_cents_kwh,
    marginCents: item.margin_cents_kwh,
    dayCents: item.day_rate_cents_kwh,
    nightCents: item.night_rate_cents_kwh,
    fixedShare: item.fixed_share,
    pricesIncludeVat: false,
    monthlyFeeEur: (item.monthly_fee_cents ?? 0) / CENTS_PER_EUR,
    contractMonths: item.contract_months,
    validAsOf: item.fetched_at,
    url: item.source_url,
  }));

const feedSupplierSchema = z
  .object({ name: z.string(), stale: z.boolean().nullish(), packages: z.array(z.unknown()) })
  .transform(({ name, stale, packages }) =>
    packages.map((item) => ({
      ...feedPackageSchema.safeParse(item).data,
      supplier: name,
      isUnconfirmed: stale,
    })),
  );

/** The public feed is first rewritten in the app's own file shape, so both are validated alike. */
const feedFileSchema = z
  .object({
    schema_version: z.literal(2),
    generated_at: labelSchema,
    suppliers: z.array(z.unknown()),
  })
  .transform((feed) => ({
    version: feed.generated_at,
    entries: feed.suppliers.flatMap(
      (supplier): unknown[] => feedSupplierSchema.safeParse(supplier).data ?? [],
    ),
  }));

const fileSchema = z
  .union([entryListFileSchema, feedFileSchema])
  .refine((file) => file.entries.length <= MAX_ENTRY_COUNT);

function parseEntry(record: unknown): CatalogueEntry | null {
  const details = detailsSchema.safeParse(record);
  const tariff = tariffSchema.safeParse(record);
  return details.success && tariff.success ? { ...details.data, tariff: tariff.data } : null;
}

/** Leaves out invalid entries and repeated ids. Throws when no valid entry remains. */
export function parseCatalogue(json: unknown): Catalogue {
  const file = fileSchema.safeParse(json);
  if (!file.success) {
    throw new AppError('invalid-response', 'catalogue matches no known file shape');
  }
  const entries = file.data.entries
    .flatMap((record) => parseEntry(record) ?? [])
    .filter((entry, index, all) => all.findIndex(({ id }) => id === entry.id) === index);
  if (entries.length === 0) throw new AppError('invalid-response', 'catalogue has no valid entry');
  return { version: file.data.version, entries };
}
