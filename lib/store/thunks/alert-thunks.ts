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

import { createSingleFlightThunk, createThunk, type ThunkContext } from '../create-thunk';
import { loadPriceHistory } from './price-history-thunks';
import { selectLocalizer } from '../selectors/app-selectors';
import { selectDataRange } from '../selectors/import-selectors';
import { selectCatalogueEntries, selectCurrentPackage } from '../selectors/package-selectors';
import { setAlertState } from '../slices/notifications-slice';

/** Returns whether the notification was posted. */
async function deliverAlert(
  { getState, services }: ThunkContext,
  comparison: AlertComparison,
): Promise<boolean> {
  const { notifier, clock } = services;
  if ((await notifier.permissionStatus()) !== 'granted') return false;
  const { title, body } = buildAlertMessage(selectLocalizer(getState()), comparison);
  try {
    await notifier.schedule(ALERT_NOTIFICATION_ID, clock.getTime(), title, body);
    return true;
  } catch {
    return false;
  }
}

async function evaluateAndRecord(context: ThunkContext, prices: HourlySeries): Promise<void> {
  const { dispatch, getState, services, repositories } = context;
  // Read after the download, during which the package or the settings may have changed.
  const state = getState();
  const current = selectCurrentPackage(state);
  const previous = await repositories.alerts.loadAlertState();
  const now = services.clock.getTime();
  if (!current || !isAlertActive(current, state.settings) || !isEvaluationDue(previous, now)) {
    return;
  }

  const dataRange = selectDataRange(state);
  const consumption =
    dataRange && (await repositories.readings.loadConsumption(getAlertWindow(dataRange.to)));
  const catalogueOffers = selectCatalogueEntries(state);
  const check = evaluateAlert({
    current,
    consumption,
    prices,
    catalogueOffers,
    settings: state.settings,
  });

  async function recordCheck(
    packageId: string,
    lastCheck: AlertCheck,
    firedAt = previous?.firedAt ?? null,
  ) {
    const lastEvaluatedAt =
      lastCheck.outcome === 'skipped' ? (previous?.lastEvaluatedAt ?? null) : now;
    const alertState: AlertState = {
      packageId,
      firedAt,
      lastEvaluatedAt,
      lastCheckedAt: now,
      lastCheck,
    };
    await repositories.alerts.saveAlertState(alertState);
    dispatch(setAlertState(alertState));
  }

  // Recorded before notifying: a disk that cannot remember the alert would repeat it at each launch.
  await recordCheck(current.id, check);
  if (check.outcome !== 'stale' || previous?.firedAt) return;
  if (await deliverAlert(context, check)) await recordCheck(current.id, check, now);
  else await recordCheck(current.id, { outcome: 'skipped', reason: 'not-deliverable' });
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

/** Withdraws figures that were computed with other settings. An alert that has fired stays spent. */
export const invalidateAlertCheck = createThunk(({ dispatch, getState, repositories, runWrite }) =>
  runWrite(async () => {
    const previous = getState().notifications.alert;
    if (!previous) return;
    const alertState: AlertState = {
      ...previous,
      lastEvaluatedAt: null,
      lastCheck: { outcome: 'skipped', reason: 'settings-changed' },
    };
    await repositories.alerts.saveAlertState(alertState);
    dispatch(setAlertState(alertState));
  }),
);
