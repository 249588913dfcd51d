import { AppError } from '@/lib/core/errors';

import type { Billing } from './interfaces';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new AppError('store-unavailable', 'no store adapter is configured'));
}

/** The behaviour of a build without a store adapter: Pro is never granted. */
export const unavailableBilling: Billing = {
  purchasePro: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  entitlement: rejectAsUnavailable,
};
