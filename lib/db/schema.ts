import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImportSource } from '@/types/consumption';
import type { AlertCheck, Reminder } from '@/types/notifications';
import type { Tariff } from '@/types/package';
import type { SpotPrice } from '@/types/prices';

// Instants are epoch milliseconds and calendar days are `yyyy-MM-dd`.

function createOfferColumns() {
  return {
    id: text('id').primaryKey(),
    supplier: text('supplier').notNull(),
    name: text('name').notNull(),
    tariff: text('tariff', { mode: 'json' }).$type<Tariff>().notNull(),
    monthlyFeeEur: real('monthly_fee_eur').notNull(),
    contractMonths: integer('contract_months'),
    url: text('url'),
  };
}

export const packages = sqliteTable('packages', {
  ...createOfferColumns(),
  isCurrent: integer('is_current', { mode: 'boolean' }).notNull(),
  contractEnd: text('contract_end'),
  exitFeeEur: real('exit_fee_eur'),
  catalogueId: text('catalogue_id'),
  createdAt: integer('created_at').notNull(),
});

export const catalogueEntries = sqliteTable('catalogue_entries', {
  ...createOfferColumns(),
  validAsOf: text('valid_as_of').notNull(),
  isUnconfirmed: integer('is_unconfirmed', { mode: 'boolean' }).notNull(),
});

export const catalogueMeta = sqliteTable('catalogue_meta', {
  version: text('version').primaryKey(),
  fetchedAt: integer('fetched_at').notNull(),
});

export const imports = sqliteTable('imports', {
  id: integer('id').primaryKey(),
  source: text('source').$type<ImportSource>().notNull(),
  fileName: text('file_name'),
  meterEic: text('meter_eic'),
  from: integer('range_from').notNull(),
  to: integer('range_to').notNull(),
  rowCount: integer('row_count').notNull(),
  importedAt: integer('imported_at').notNull(),
  /** The revision of this import's latest write. Revisions order writes without trusting the clock. */
  revision: integer('revision').notNull(),
});

/** Each import keeps its own row for an hour, so deleting an import uncovers the older values. */
export const readings = sqliteTable(
  'readings',
  {
    hourStart: integer('hour_start').notNull(),
    importId: integer('import_id').notNull(),
    kWh: real('kwh').notNull(),
    /** The row with the highest revision wins its hour. */
    revision: integer('revision').notNull(),
  },
  (table) => [primaryKey({ columns: [table.hourStart, table.importId] })],
);

export const spotPrices = sqliteTable('spot_prices', {
  periodStart: integer('period_start').primaryKey(),
  eurPerMWh: real('eur_per_mwh').notNull(),
  resolutionMin: integer('resolution_min').$type<SpotPrice['resolutionMin']>().notNull(),
  /** False for a price fetched before its day ended, which Elering may still correct. */
  isFinal: integer('is_final', { mode: 'boolean' }).notNull(),
});

export const reminders = sqliteTable('reminders', {
  notificationId: text('notification_id').primaryKey(),
  packageId: text('package_id').notNull(),
  offsetDays: integer('offset_days').$type<Reminder['offsetDays']>().notNull(),
  fireAt: integer('fire_at').notNull(),
  status: text('status').$type<Reminder['status']>().notNull(),
});

export const alertStates = sqliteTable('alert_states', {
  packageId: text('package_id').primaryKey(),
  firedAt: integer('fired_at'),
  lastEvaluatedAt: integer('last_evaluated_at'),
  lastCheckedAt: integer('last_checked_at').notNull(),
  lastCheck: text('last_check', { mode: 'json' }).$type<AlertCheck>().notNull(),
});
