import type { ComponentType } from 'react';

import type { ReadableFile } from '@/lib/core/csv/read-consumption';
import type { SqlConnection } from '@/lib/db/database';
import type { ApiKey, Meter } from '@/types/consumption';
import type { PermissionStatus } from '@/types/notifications';
import type { Catalogue } from '@/types/package';
import type { SpotPrice } from '@/types/prices';
import type { CalendarDay, HourlySeries, Instant } from '@/types/time';

export interface Clock {
  getTime(): Instant;
  /** Rejects with the code `cancelled` when `signal` aborts. */
  sleep(durationMs: number, signal?: AbortSignal): Promise<void>;
}

export interface ConsumptionOptions {
  /** Required when the key has several electricity meters. */
  meterEic?: string;
  /** Receives each completed request window, in order, so that a caller can resume after a failure. */
  onProgress?(window: HourlySeries): void;
  signal?: AbortSignal;
}

export type ConsumptionResult =
  | { kind: 'readings'; meterEic: string; series: HourlySeries }
  | { kind: 'meter-choice'; meters: Meter[] };

export interface GridOperator {
  getPrices(from: Instant, to: Instant): Promise<SpotPrice[]>;
  getConsumption(
    from: Instant,
    to: Instant,
    key: ApiKey,
    options?: ConsumptionOptions,
  ): Promise<ConsumptionResult>;
}

export interface CatalogueSource {
  getCatalogue(): Promise<Catalogue>;
}

export interface Notifier {
  /** Replaces any notification with the same `id`. A `fireAt` that is not in the future fires at once. */
  schedule(id: string, fireAt: Instant, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Reports tapped notifications, including one that launched the app. Returns the unsubscriber. */
  addOpenListener(listener: (id: string) => void): () => void;
}

export type Entitlement = 'owned' | 'not-owned';

/** Every method rejects with the code `store-unavailable` when the store gives no definite answer. */
export interface Billing {
  purchasePro(): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PickedFile extends ReadableFile {
  name: string;
  /** Deletes the picker's temporary copy. */
  deleteCopy(): void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DatePickerProps {
  label: string;
  value: CalendarDay;
  locale: string;
  onChange(day: CalendarDay): void;
  onClose(): void;
}

/** A page in the `external` browser stays open while the user switches back to the app. */
export type BrowserKind = 'in-app' | 'external';

/** User interface that belongs to the operating system. */
export interface SystemUi {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  confirmDestructiveAction(request: ConfirmationRequest): Promise<boolean>;
  openUrl(url: string, browser: BrowserKind): Promise<void>;
  openSettings(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface RemoteServices {
  gridOperator: GridOperator;
  catalogueSource: CatalogueSource;
}

export interface DeviceServices {
  notifier: Notifier;
  secureStore: KeyValueStore;
  systemUi: SystemUi;
}

export interface BaseServices {
  clock: Clock;
  keyValueStore: KeyValueStore;
  openSqlConnection(): Promise<SqlConnection>;
  getDeviceLanguageCodes(): string[];
}

/** Everything that an entry point hands to the app. */
export interface Services extends RemoteServices, DeviceServices, BaseServices {
  billing: Billing;
}
