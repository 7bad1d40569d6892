import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { storeBillingModule, type CompletedPurchase, type NativePurchase } from '@/modules/store-billing';
import type { Billing } from '@/services/billing';
import { createStoreBilling } from '@/services/storeBilling';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('@/modules/store-billing', () => ({
  storeBillingModule: {
    store: 'google',
    addListener: jest.fn(),
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(),
    finishPurchase: jest.fn(),
    syncPurchases: jest.fn(),
  },
}));

const store = jest.mocked(storeBillingModule);

function createPurchase(productId: string, finishToken: string): CompletedPurchase {
  return { state: 'purchased', productId, transactionId: 'order-1', receipt: 'receipt-1', finishToken };
}

const PLUS = createPurchase('app.chatterdex.plus', 'plus-token');
const FINISHED_PLUS = { ...PLUS, finishToken: null };
const TIP = createPurchase('app.chatterdex.tip.small', 'tip-token');
const OWNED = { plusOwned: true, transactionId: 'order-1', verifiedAt: expect.any(String) };
const NOT_OWNED = { plusOwned: false, transactionId: null, verifiedAt: expect.any(String) };

const createStoreError = (code: string): Error => Object.assign(new Error(code), { code });
const flushPromises = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

function setConnected(isConnected: boolean): void {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
}

function enterForeground(): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
}

let billing: Billing;

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  store.addListener.mockReturnValue({ remove: jest.fn() });
  store.getPurchases.mockResolvedValue([]);
  store.finishPurchase.mockResolvedValue();
  setConnected(true);
  billing = createStoreBilling();
});

describe('purchasePlus', () => {
  it('grants and acknowledges a completed purchase', async () => {
    store.purchase.mockResolvedValue(PLUS);

    expect(await billing.purchasePlus()).toEqual({ status: 'success', entitlement: OWNED });
    expect(store.finishPurchase).toHaveBeenCalledWith('plus-token', false);
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    store.purchase.mockResolvedValue(PLUS);
    store.finishPurchase.mockRejectedValue(createStoreError('ERR_NETWORK'));

    expect(await billing.purchasePlus()).toEqual({ status: 'success', entitlement: OWNED });
  });

  it.each([
    ['pending', 'pending'],
    ['invalid', 'failure'],
  ] as const)('neither grants nor finishes a purchase that is %s', async (state, status) => {
    store.purchase.mockResolvedValue({ state, productId: PLUS.productId });

    expect(await billing.purchasePlus()).toEqual({ status });
    expect(store.finishPurchase).not.toHaveBeenCalled();
  });

  it.each([
    ['ERR_CANCELLED', 'cancel'],
    ['ERR_NETWORK', 'offline'],
    ['ERR_STORE', 'failure'],
    ['ERR_ALREADY_OWNED', 'failure'],
  ])('maps %s to %s', async (code, status) => {
    store.purchase.mockRejectedValue(createStoreError(code));

    expect(await billing.purchasePlus()).toEqual({ status });
  });

  it('does not open the payment sheet offline', async () => {
    setConnected(false);

    expect(await billing.purchasePlus()).toEqual({ status: 'offline' });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  it.each<[string, NativePurchase]>([
    ['success', FINISHED_PLUS],
    ['pending', { state: 'pending', productId: PLUS.productId }],
  ])('reports %s for a product that Play already holds', async (status, earlierPurchase) => {
    store.purchase.mockRejectedValue(createStoreError('ERR_ALREADY_OWNED'));
    store.getPurchases.mockResolvedValue([earlierPurchase]);

    expect(await billing.purchasePlus()).toMatchObject({ status });
  });
});

describe('tip', () => {
  it('consumes the tip and grants nothing', async () => {
    store.purchase.mockResolvedValue(TIP);

    expect(await billing.tip('small')).toEqual({ status: 'success' });
    expect(store.finishPurchase).toHaveBeenCalledWith('tip-token', true);
  });

  it('buys once on a double tap', async () => {
    store.purchase.mockResolvedValue(TIP);

    await Promise.all([billing.tip('small'), billing.tip('small')]);

    expect(store.purchase.mock.calls).toEqual([['app.chatterdex.tip.small']]);
  });

  it('consumes an unconsumed tip before buying it again', async () => {
    store.purchase.mockRejectedValueOnce(createStoreError('ERR_ALREADY_OWNED')).mockResolvedValue(TIP);
    store.getPurchases.mockResolvedValue([{ ...TIP, finishToken: 'unconsumed-token' }]);

    expect(await billing.tip('small')).toEqual({ status: 'success' });
    expect(store.finishPurchase.mock.calls.map(([token]) => token)).toEqual(['unconsumed-token', 'tip-token']);
  });
});

describe('restore', () => {
  it.each([
    [[FINISHED_PLUS], OWNED],
    [[TIP], NOT_OWNED],
  ])('derives the entitlement from the synchronized purchases (%#)', async (purchases, entitlement) => {
    store.syncPurchases.mockImplementation(async () => void store.getPurchases.mockResolvedValue(purchases));

    expect(await billing.restore()).toEqual({ status: 'success', entitlement });
  });

  it('reports offline when a lost connection arrives as a cancellation', async () => {
    store.syncPurchases.mockImplementation(() => {
      setConnected(false);
      return Promise.reject(createStoreError('ERR_CANCELLED'));
    });

    expect(await billing.restore()).toEqual({ status: 'offline' });
  });
});

describe('getPrices', () => {
  const products = ['plus', 'tip.small', 'tip.medium', 'tip.large'].map((name, index) => ({
    productId: `app.chatterdex.${name}`,
    displayPrice: `${index + 1},99 €`,
  }));

  it('matches the prices to the products in any order', async () => {
    store.getProducts.mockResolvedValue([...products].reverse());

    const prices = { plus: '1,99 €', tips: { small: '2,99 €', medium: '3,99 €', large: '4,99 €' } };
    expect(await billing.getPrices()).toEqual({ status: 'success', prices });
  });

  it('fails when the store lacks a product', async () => {
    store.getProducts.mockResolvedValue(products.slice(1));

    expect(await billing.getPrices()).toEqual({ status: 'failure' });
  });
});

describe('getReceipt', () => {
  it('returns the receipt of Plus without prompting', async () => {
    store.getPurchases.mockResolvedValue([{ ...TIP, receipt: 'tip-receipt' }, FINISHED_PLUS]);

    expect(await billing.getReceipt()).toEqual({ store: 'google', receipt: 'receipt-1' });
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('returns null when the store does not respond', async () => {
    store.getPurchases.mockRejectedValue(createStoreError('ERR_STORE'));

    expect(await billing.getReceipt()).toBeNull();
  });
});

describe('subscribeToEntitlement', () => {
  const listener = jest.fn();

  async function subscribe(): Promise<() => void> {
    const unsubscribe = billing.subscribeToEntitlement(listener);
    await flushPromises();
    return unsubscribe;
  }

  it('finishes the purchases that an earlier launch left unfinished', async () => {
    store.getPurchases.mockResolvedValue([PLUS, TIP]);

    await subscribe();

    expect(store.finishPurchase).toHaveBeenCalledWith('plus-token', false);
    expect(store.finishPurchase).toHaveBeenCalledWith('tip-token', true);
  });

  it('grants Plus when a pending purchase is approved', async () => {
    await subscribe();
    store.getPurchases.mockResolvedValue([PLUS]);

    store.addListener.mock.lastCall?.[1]();
    await flushPromises();

    expect(listener.mock.calls).toEqual([[NOT_OWNED], [OWNED]]);
  });

  it('revokes a refunded purchase on return to the foreground', async () => {
    store.getPurchases.mockResolvedValueOnce([FINISHED_PLUS]);
    await subscribe();

    enterForeground();
    await flushPromises();

    expect(listener.mock.calls).toEqual([[OWNED], [NOT_OWNED]]);
  });

  it('does not revoke on an empty response while offline', async () => {
    setConnected(false);

    await subscribe();

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not revoke when the query fails', async () => {
    store.getPurchases.mockRejectedValue(createStoreError('ERR_STORE'));

    await subscribe();

    expect(listener).not.toHaveBeenCalled();
  });

  it('defers a foreground query until the purchase in progress has completed', async () => {
    await subscribe();
    listener.mockClear();
    store.purchase.mockImplementation(async () => {
      enterForeground();
      await flushPromises();
      store.getPurchases.mockResolvedValue([FINISHED_PLUS]);
      return PLUS;
    });

    await billing.purchasePlus();
    await flushPromises();

    expect(listener.mock.calls).toEqual([[OWNED]]);
  });

  it('drops the response to a query that outlives the subscription', async () => {
    billing.subscribeToEntitlement(listener)();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
