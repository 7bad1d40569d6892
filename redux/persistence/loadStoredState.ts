import { persistedClues } from '@/redux/clues/persisted';
import { loadCollection } from '@/redux/collection/storage';
import { persistedEntitlement } from '@/redux/entitlement/persisted';
import { persistedQuiz } from '@/redux/quiz/persisted';
import { persistedSettings } from '@/redux/settings/persisted';
import type { AppStore } from '@/redux/store';
import { persistedSyncAccount } from '@/redux/sync/persisted';

const PERSISTED_VALUES = [persistedClues, persistedQuiz, persistedSettings, persistedEntitlement, persistedSyncAccount];

const loadsByStore = new WeakMap<AppStore, Promise<void>>();

async function loadAll(store: AppStore): Promise<void> {
  await Promise.all([store.dispatch(loadCollection()), ...PERSISTED_VALUES.map(({ load }) => load(store))]);
  PERSISTED_VALUES.forEach(({ startSaving }) => startSaving(store));
}

/** Loads all user data into `store` once. After a rejection nothing is being saved, and the next call loads again. */
export function loadStoredState(store: AppStore): Promise<void> {
  const load =
    loadsByStore.get(store) ??
    loadAll(store).catch((error: unknown) => {
      loadsByStore.delete(store);
      throw error;
    });
  loadsByStore.set(store, load);
  return load;
}
