import { AppError, maskErrors } from '@/lib/core/errors';
import type { Entitlement } from '@/lib/services/interfaces';

import { createSingleFlightThunk, createThunk } from '../create-thunk';
import { syncNotifications } from './reminder-thunks';
import { persistSettings } from './settings-thunks';
import { selectIsPro } from '../selectors/app-selectors';

const applyEntitlement = createThunk(async ({ dispatch, getState }, entitlement: Entitlement) => {
  const proUnlocked = entitlement === 'owned';
  if (proUnlocked !== selectIsPro(getState())) await dispatch(persistSettings({ proUnlocked }));
});

/** Rejects when the store is unreachable, which leaves the local entitlement as it is. */
export const refreshEntitlement = createThunk(async ({ dispatch, getState, services }) => {
  const wasPro = selectIsPro(getState());
  const entitlement = await services.billing.entitlement();
  // A slow answer must not undo a purchase that was completed in the meantime.
  if (selectIsPro(getState()) === wasPro) await dispatch(applyEntitlement(entitlement));
});

/** Resolves to false when the user cancels. */
export const purchasePro = createSingleFlightThunk(async ({ dispatch, services }) => {
  const outcome = await maskErrors('purchase-failed', 'purchasePro rejected', () =>
    services.billing.purchasePro(),
  );
  if (outcome === 'cancelled') return false;
  await dispatch(applyEntitlement('owned'));
  await dispatch(syncNotifications());
  return true;
});

/** Resolves to true, like a completed purchase, and rejects when the account owns nothing. */
export const restorePurchase = createSingleFlightThunk(async ({ dispatch, services }) => {
  const entitlement = await services.billing.restore();
  await dispatch(applyEntitlement(entitlement));
  if (entitlement === 'not-owned') {
    throw new AppError('purchase-not-found', 'restore returned not-owned');
  }
  await dispatch(syncNotifications());
  return true;
});
