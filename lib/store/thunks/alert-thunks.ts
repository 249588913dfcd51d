import {
  ALERT_NOTIFICATION_ID,
  evaluateAlert,
  getAlertWindow,
  isAlertActive,
  isEvaluationDue,
} from '@/lib/core/notifications/alert';
import { buildAlertMessage } from '@/lib/i18n/notification-messages';
import type { AlertCheck, AlertComparison, AlertState } from '@/types/notifications';
import type { HourlySeries } from '@/types/time';

import { createSingleFlightThunk, type ThunkContext } from '../create-thunk';
import { selectLocalizer } from '../selectors/app-selectors';
import { selectDataRange } from '../selectors/import-selectors';
import { selectCatalogueEntries, selectCurrentPackage } from '../selectors/package-selectors';
import { setAlertState } from '../slices/notifications-slice';
import { loadPriceHistory } from './price-history-thunks';

const NOT_DELIVERABLE: AlertCheck = { outcome: 'skipped', reason: 'not-deliverable' };

/** Returns `comparison` when the notification was posted, and a skipped check when it was not. */
async function deliverAlert(
  { getState, services }: ThunkContext,
  comparison: AlertComparison,
): Promise<AlertCheck> {
  const { notifier, clock } = services;
  if ((await notifier.permissionStatus()) !== 'granted') return NOT_DELIVERABLE;
  const { title, body } = buildAlertMessage(selectLocalizer(getState()), comparison);
  try {
    await notifier.schedule(ALERT_NOTIFICATION_ID, clock.getTime(), title, body);
    return comparison;
  } catch {
    return NOT_DELIVERABLE;
  }
}

async function evaluateAndRecord(context: ThunkContext, prices: HourlySeries): Promise<void> {
  const { dispatch, getState, services, repositories } = context;
  // Read after the download, during which the package or the settings may have changed.
  const state = getState();
  const current = selectCurrentPackage(state);
  const previous = await repositories.alerts.loadAlertState();
  const now = services.clock.getTime();
  if (!current || !isAlertActive(current, state.settings) || !isEvaluationDue(previous, now))
    return;

  const dataRange = selectDataRange(state);
  const consumption =
    dataRange && (await repositories.readings.loadConsumption(getAlertWindow(dataRange.to)));
  const catalogueOffers = selectCatalogueEntries(state);
  let check = evaluateAlert({
    current,
    consumption,
    prices,
    catalogueOffers,
    settings: state.settings,
  });
  if (check.outcome === 'stale' && !previous?.firedAt) check = await deliverAlert(context, check);

  const alertState: AlertState = {
    packageId: current.id,
    firedAt: previous?.firedAt ?? (check.outcome === 'stale' ? now : null),
    lastEvaluatedAt: check.outcome === 'skipped' ? (previous?.lastEvaluatedAt ?? null) : now,
    lastCheckedAt: now,
    lastCheck: check,
  };
  // The store first: if the write fails, the 24-hour spacing still holds for this process.
  dispatch(setAlertState(alertState));
  await repositories.alerts.saveAlertState(alertState);
}

/** The one alert check, for app open and the background task alike. Overlapping calls share a run. */
export const checkAlert = createSingleFlightThunk(async (context) => {
  const state = context.getState();
  const now = context.services.clock.getTime();
  if (!isAlertActive(selectCurrentPackage(state), state.settings)) return;
  if (!isEvaluationDue(state.notifications.alert, now)) return;
  const { prices } = await context.dispatch(loadPriceHistory(getAlertWindow(now)));
  await context.runWrite(() => evaluateAndRecord(context, prices));
});
