import { createFakeBilling } from '@/dev/billing/fakeBilling';
import { createMemoryTokenStore } from '@/dev/sync/memoryTokenStore';
import { selectCollection } from '@/redux/collection/slice';
import { saveEdit } from '@/redux/collection/storage';
import { entitlementChanged } from '@/redux/entitlement/slice';
import { createAppStore } from '@/redux/store';
import { selectSyncStatus } from '@/redux/sync/selectors';
import { setSyncOn, syncCollection, syncNow } from '@/redux/sync/thunks';
import { createTestDatabase, queryRows } from '@/test/support/testDatabase';

/**
 * The app's real store, thunks and SQLite schema, with Plus owned and sync on. `interceptOnce` replaces the next call of
 * one `SyncApi` method with a function that receives the real call.
 */
export async function createDevice(client, { accountName = 'one', tokenStore = createMemoryTokenStore() } = {}) {
  const interceptors = new Map();
  const wrapMethod =
    (methodName) =>
    (...parameters) => {
      const intercept = interceptors.get(methodName) ?? ((sendRequest) => sendRequest());
      interceptors.delete(methodName);
      return intercept(() => client[methodName](...parameters));
    };
  const syncApi = Object.fromEntries(Object.keys(client).map((methodName) => [methodName, wrapMethod(methodName)]));
  const billing = createFakeBilling({ name: accountName, isPlusOwned: true });
  const database = await createTestDatabase();
  const store = createAppStore({ billing, database, syncApi, tokenStore });
  store.dispatch(entitlementChanged({ plusOwned: true, transactionId: null, verifiedAt: null }));
  store.dispatch(setSyncOn(true));

  return {
    store,
    billing,
    database,
    tokenStore,
    interceptOnce: (methodName, intercept) => interceptors.set(methodName, intercept),
    clearInterceptors: () => interceptors.clear(),
    edit: (edit) => store.dispatch(saveEdit(edit)),
    syncAutomatically: () => store.dispatch(syncCollection()),
    syncNow: () => store.dispatch(syncNow()),
    getStatus: () => selectSyncStatus(store.getState()),
    getCollection: () => selectCollection(store.getState()),
    async countPendingRows() {
      const selects = ['catches', 'favourites', 'teamSlots', 'trophies'].map(
        (table) => `SELECT 1 FROM ${table} WHERE isPending`,
      );
      return (await queryRows(database, selects.join(' UNION ALL '))).length;
    },
  };
}
