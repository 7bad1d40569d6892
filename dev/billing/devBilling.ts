import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeBilling, type FakeBilling, type FakeStoreAccount } from '@/dev/billing/fakeBilling';

const ACCOUNT_KEY = 'dev.storeAccount';

/** The fake store, with an account that persists across reloads as a real store's does. */
export function createDevBilling(): FakeBilling {
  const billing = createFakeBilling();
  void AsyncStorage.getItem(ACCOUNT_KEY).then((storedAccount) => {
    if (storedAccount) billing.updateAccount(JSON.parse(storedAccount) as Partial<FakeStoreAccount>);
    billing.subscribeToEntitlement(() => void AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(billing.getAccount())));
  });
  return billing;
}
