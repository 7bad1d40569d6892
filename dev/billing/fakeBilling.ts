import type { Billing, Entitlement, IncompletePurchase, Prices } from '@/services/billing';

export const BILLING_OUTCOMES = ['success', 'cancel', 'failure', 'pending', 'offline'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeStoreAccount {
  /** The receipt is `dev-<name>`, so devices with the same name share one cloud account. */
  name: string;
  isPlusOwned: boolean;
}

export interface FakeBilling extends Billing {
  /** The result of the next store calls. */
  outcome: BillingOutcome;
  /** The number of purchases and tips that the store has charged. */
  chargeCount: number;
  getAccount(): FakeStoreAccount;
  /** Changes the store's record and notifies subscribers, as an approval or a refund does. */
  updateAccount(changes: Partial<FakeStoreAccount>): void;
}

const FAKE_PRICES: Prices = { plus: '$4.99', tips: { small: '$0.99', medium: '$2.99', large: '$6.99' } };

const DEFAULT_ACCOUNT: FakeStoreAccount = { name: 'one', isPlusOwned: false };

/** A store in memory. Unlike a real one it is not queried on subscription, because a restart resets its account. */
export function createFakeBilling(initialAccount: Partial<FakeStoreAccount> = {}): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let account = { ...DEFAULT_ACCOUNT, ...initialAccount };

  function getEntitlement(): Entitlement {
    const transactionId = account.isPlusOwned ? `dev-${account.name}` : null;
    return { plusOwned: account.isPlusOwned, transactionId, verifiedAt: new Date().toISOString() };
  }

  function chargeAccount(): IncompletePurchase | { status: 'success' } {
    if (billing.outcome === 'success') billing.chargeCount += 1;
    return { status: billing.outcome };
  }

  const billing: FakeBilling = {
    outcome: 'success',
    chargeCount: 0,
    getAccount: () => account,
    updateAccount(changes) {
      account = { ...account, ...changes };
      if (billing.outcome !== 'offline') listeners.forEach((listener) => listener(getEntitlement()));
    },
    purchasePlus() {
      const result = chargeAccount();
      if (result.status !== 'success') return Promise.resolve(result);
      billing.updateAccount({ isPlusOwned: true });
      return Promise.resolve({ status: 'success', entitlement: getEntitlement() });
    },
    tip: () => Promise.resolve(chargeAccount()),
    restore() {
      const status = billing.outcome;
      return Promise.resolve(
        status === 'success' || status === 'pending'
          ? { status: 'success', entitlement: getEntitlement() }
          : { status },
      );
    },
    isOnline: () => Promise.resolve(billing.outcome !== 'offline'),
    getPrices: () =>
      Promise.resolve(
        billing.outcome === 'offline' ? { status: 'offline' } : { status: 'success', prices: FAKE_PRICES },
      ),
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getReceipt: () => Promise.resolve(account.isPlusOwned ? { store: 'apple', receipt: `dev-${account.name}` } : null),
  };
  return billing;
}
