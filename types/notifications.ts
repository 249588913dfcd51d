import type { Instant } from './time';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  packageId: string;
  offsetDays: 30 | 7;
  notificationId: string;
  fireAt: Instant;
  status: 'scheduled' | 'not-deliverable' | 'past';
}

export type AlertSkipReason =
  | 'insufficient-consumption'
  | 'insufficient-prices'
  | 'no-spot-offer'
  | 'not-deliverable'
  | 'settings-changed';

/** Both prices are per kWh, with VAT, and weighted by the user's load profile. */
export interface AlertComparison {
  outcome: 'stale' | 'competitive';
  userCents: number;
  marketCents: number;
  /** The user's energy cost minus the market's over the 30 days. */
  monthlyDifferenceEur: number;
}

export type AlertCheck = AlertComparison | { outcome: 'skipped'; reason: AlertSkipReason };

export interface AlertState {
  packageId: string;
  /** Null while the alert is armed. */
  firedAt: Instant | null;
  /** A skipped check does not count as an evaluation. */
  lastEvaluatedAt: Instant | null;
  lastCheckedAt: Instant;
  lastCheck: AlertCheck;
}
