import type { AlertCheck, AlertSkipReason, AlertState } from '@/types/notifications';
import type { Offer, Package, PackageDraft } from '@/types/package';
import type { HourlySeries, Instant, TimeRange } from '@/types/time';

import { isAllowedByPlan } from '../plan';
import { backtestOffer, findCheapestSpot } from '../pricing/backtest';
import { isSameSchedule } from '../pricing/day-schedule';
import { buildLoadProfile } from '../pricing/load-profile';
import { isFixedRate, isSameTariff } from '../pricing/tariff';
import { summarizeUsage } from '../pricing/usage';
import type { Settings } from '../settings';
import { hasMinCoverage, summarizeSeries } from '../time/hourly-series';
import { countHours, DAY_MS, floorInstant, HOUR_MS } from '../time/range';
import { HOURS_PER_WEEK, listWallHours } from '../time/tallinn-calendar';

export const ALERT_NOTIFICATION_ID = 'stale-rate-alert';
const WINDOW_MS = 30 * DAY_MS;
const EVALUATION_INTERVAL_MS = DAY_MS;
const MIN_READING_COUNT = HOURS_PER_WEEK;
/** Keeps floating-point noise from deciding a price that is exactly on a threshold. */
const TOLERANCE_CENTS = 1e-9;

interface AlertInput {
  current: Package;
  /** The newest 30 days of readings, however old. Null when nothing is imported. */
  consumption: HourlySeries | null;
  /** The last 30 days of spot prices. */
  prices: HourlySeries;
  catalogueOffers: readonly Offer[];
  settings: Settings;
}

/** Returns the 30 days of whole hours that end at or before `end`. */
export function getAlertWindow(end: Instant): TimeRange {
  const to = floorInstant(end, HOUR_MS);
  return { from: to - WINDOW_MS, to };
}

export function isAlertEnabled(settings: Settings): boolean {
  return settings.alertsEnabled && isAllowedByPlan({ feature: 'alerts' }, settings.proUnlocked);
}

export function isAlertActive(current: Package | null, settings: Settings): boolean {
  return current !== null && isFixedRate(current.tariff) && isAlertEnabled(settings);
}

export function isEvaluationDue(state: AlertState | null, now: Instant): boolean {
  // The absolute value keeps a clock that was once set far ahead from blocking evaluations.
  return Math.abs(now - (state?.lastEvaluatedAt ?? -Infinity)) >= EVALUATION_INTERVAL_MS;
}

/** Another package, type or price re-arms the alert; a new name, fee or end date does not. */
export function shouldRearmAlert(previous: Package, next: PackageDraft): boolean {
  const isOtherEntry = next.catalogueId !== null && next.catalogueId !== previous.catalogueId;
  return previous.id !== next.id || isOtherEntry || !isSameTariff(previous.tariff, next.tariff);
}

export function haveAlertSettingsChanged(before: Settings, after: Settings): boolean {
  const fields = ['vatPct', 'alertThresholdPct', 'alertMinDiffCents'] as const;
  return !isSameSchedule(before, after) || fields.some((field) => before[field] !== after[field]);
}

function projectConsumption(consumption: HourlySeries, { from, to }: TimeRange): HourlySeries {
  const profile = buildLoadProfile(consumption, HOURS_PER_WEEK);
  const values = listWallHours({ from, to }).map(
    (wallHour) => profile[wallHour % HOURS_PER_WEEK] ?? NaN,
  );
  return { from, to, values };
}

function skipCheck(reason: AlertSkipReason): AlertCheck {
  return { outcome: 'skipped', reason };
}

export function evaluateAlert({
  current,
  consumption,
  prices,
  catalogueOffers,
  settings,
}: AlertInput): AlertCheck {
  if (!consumption || summarizeSeries(consumption).knownHourCount < MIN_READING_COUNT) {
    return skipCheck('insufficient-consumption');
  }
  if (!hasMinCoverage(summarizeSeries(prices).knownHourCount, countHours(prices))) {
    return skipCheck('insufficient-prices');
  }

  const usage = summarizeUsage(projectConsumption(consumption, prices), prices, settings);
  const market = findCheapestSpot(catalogueOffers, usage, settings.vatPct);
  if (!market) return skipCheck('no-spot-offer');
  const user = backtestOffer(current, usage, settings.vatPct);
  const [userCents, marketCents] = [user.effectiveCents, market.effectiveCents];
  if (userCents === null || marketCents === null) return skipCheck('insufficient-consumption');

  const staleFromCents = Math.max(
    marketCents * (1 + settings.alertThresholdPct / 100),
    marketCents + settings.alertMinDiffCents,
  );
  return {
    outcome: userCents >= staleFromCents - TOLERANCE_CENTS ? 'stale' : 'competitive',
    userCents,
    marketCents,
    monthlyDifferenceEur: user.totalEur - market.totalEur,
  };
}
