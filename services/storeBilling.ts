import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { storeBillingModule, type CompletedPurchase } from '@/modules/store-billing';
import type { Billing, BillingError, Entitlement, IncompletePurchase } from '@/services/billing';
import {
  getErrorCode,
  PLUS_PRODUCT_ID,
  purchaseProduct,
  queryPlusPurchase,
  queryPrices,
  TIP_PRODUCT_IDS,
} from '@/services/storePurchases';
import { createSerialQueue } from '@/utils/serialQueue';

type PurchaseOutcome = { status: 'success'; purchase: CompletedPurchase } | IncompletePurchase;

/** An unknown state counts as online, so that the store reports the actual error. */
async function isOnline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => undefined);
  return state?.isConnected !== false;
}

function createEntitlement(plusPurchase: CompletedPurchase | null): Entitlement {
  return {
    plusOwned: plusPurchase !== null,
    transactionId: plusPurchase?.transactionId ?? null,
    verifiedAt: new Date().toISOString(),
  };
}

async function classifyError(error: unknown): Promise<BillingError | { status: 'cancel' }> {
  // Checked first because `AppStore.sync()` reports a lost connection as a cancellation.
  if (getErrorCode(error) === 'ERR_NETWORK' || !(await isOnline())) return { status: 'offline' };
  return { status: getErrorCode(error) === 'ERR_CANCELLED' ? 'cancel' : 'failure' };
}

async function runOnline<Result>(
  request: () => Promise<Result>,
): Promise<Result | BillingError | { status: 'cancel' }> {
  return (await isOnline()) ? request().catch(classifyError) : { status: 'offline' };
}

/** Resolves to null unless the response is conclusive: offline, both stores respond from a cache that can be empty. */
async function queryEntitlement(): Promise<Entitlement | null> {
  try {
    const plusPurchase = await queryPlusPurchase();
    return plusPurchase !== null || (await isOnline()) ? createEntitlement(plusPurchase) : null;
  } catch {
    return null;
  }
}

export function createStoreBilling(): Billing {
  // Closing the payment sheet triggers a foreground query, whose result must not be applied before the purchase's.
  const enqueue = createSerialQueue();
  let isPurchasing = false;

  async function purchaseOnce(productId: string): Promise<PurchaseOutcome> {
    if (isPurchasing) return { status: 'cancel' };
    isPurchasing = true;
    const outcome = await runOnline(async (): Promise<PurchaseOutcome> => {
      const purchase = await enqueue(() => purchaseProduct(productId));
      return purchase === 'pending' ? { status: 'pending' } : { status: 'success', purchase };
    });
    isPurchasing = false;
    return outcome;
  }

  return {
    isOnline,

    async purchasePlus() {
      const outcome = await purchaseOnce(PLUS_PRODUCT_ID);
      if (outcome.status !== 'success') return outcome;
      return { status: 'success', entitlement: createEntitlement(outcome.purchase) };
    },

    async tip(size) {
      const { status } = await purchaseOnce(TIP_PRODUCT_IDS[size]);
      return { status };
    },

    restore: () =>
      runOnline(async () => {
        await enqueue(() => storeBillingModule.syncPurchases());
        return { status: 'success', entitlement: createEntitlement(await enqueue(queryPlusPurchase)) } as const;
      }),

    async getPrices() {
      const result = await runOnline(async () => ({ status: 'success', prices: await queryPrices() }) as const);
      return result.status === 'cancel' ? { status: 'failure' } : result;
    },

    subscribeToEntitlement(listener) {
      let isSubscribed = true;

      function refreshEntitlement(): void {
        void enqueue(queryEntitlement).then((entitlement) => {
          if (isSubscribed && entitlement) listener(entitlement);
        });
      }

      const subscriptions = [
        storeBillingModule.addListener('onPurchasesChange', refreshEntitlement),
        AppState.addEventListener('change', (appState) => {
          if (appState === 'active') refreshEntitlement();
        }),
      ];
      refreshEntitlement();
      return () => {
        isSubscribed = false;
        for (const subscription of subscriptions) subscription.remove();
      };
    },

    async getReceipt() {
      const plusPurchase = await enqueue(queryPlusPurchase).catch(() => null);
      return plusPurchase && { store: storeBillingModule.store, receipt: plusPurchase.receipt };
    },
  };
}
