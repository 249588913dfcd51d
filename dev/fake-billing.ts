import { AppError } from '@/lib/core/errors';
import type { Billing, Entitlement, KeyValueStore } from '@/lib/services/interfaces';

/** The store account's purchase. It survives a reinstall. */
export const ACCOUNT_KEY = 'dev/billing-account';
/** This installation's receipt. After a reinstall, only a restore brings it back. */
const RECEIPT_KEY = 'dev/billing-receipt';

export const STORE_BEHAVIOURS = ['succeeds', 'cancels', 'fails', 'unreachable'] as const;

interface FakeBilling extends Billing {
  behaviour: (typeof STORE_BEHAVIOURS)[number];
  /** Grants or refunds the purchase on the store's side. */
  setEntitlement(entitlement: Entitlement): Promise<void>;
}

/** Keeps its records under keys of its own, which deleting the app's data does not touch. */
export function createFakeBilling(storage: KeyValueStore): FakeBilling {
  function assertReachable(): void {
    if (billing.behaviour === 'unreachable') {
      throw new AppError('store-unavailable', 'injected fault');
    }
  }

  async function readEntitlement(key: string): Promise<Entitlement> {
    assertReachable();
    return (await storage.getItem(key)) === 'owned' ? 'owned' : 'not-owned';
  }

  const billing: FakeBilling = {
    behaviour: 'succeeds',
    async setEntitlement(entitlement) {
      await storage.setItem(ACCOUNT_KEY, entitlement);
      await storage.setItem(RECEIPT_KEY, entitlement);
    },
    async purchasePro() {
      assertReachable();
      if (billing.behaviour === 'fails') throw new Error('injected payment failure');
      if (billing.behaviour === 'cancels') return 'cancelled';
      await billing.setEntitlement('owned');
      return 'purchased';
    },
    async restore() {
      const entitlement = await readEntitlement(ACCOUNT_KEY);
      await storage.setItem(RECEIPT_KEY, entitlement);
      return entitlement;
    },
    entitlement: () => readEntitlement(RECEIPT_KEY),
  };
  return billing;
}
