import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSavedEditCount } from '@/redux/collection/slice';
import type { RootState } from '@/redux/store';
import { selectIsSyncEnabled } from '@/redux/sync/selectors';
import { syncCollection } from '@/redux/sync/thunks';

export const EDIT_DEBOUNCE_MS = 3000;

/** While sync is on, syncs at once, on return to the foreground, and shortly after the last of a series of edits. */
export function useSyncTriggers(): void {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const isEnabled = useAppSelector(selectIsSyncEnabled);

  useEffect(() => {
    if (!isEnabled) return;
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;
    let editCount = selectSavedEditCount(store.getState());

    function startSync(): void {
      clearTimeout(debounceTimer);
      debounceTimer = undefined;
      void dispatch(syncCollection());
    }

    // A subscription instead of a selector, so that an edit does not render the caller again.
    const unsubscribe = store.subscribe(() => {
      const previousEditCount = editCount;
      editCount = selectSavedEditCount(store.getState());
      if (editCount === previousEditCount) return;
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(startSync, EDIT_DEBOUNCE_MS);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // Timers do not run in the background, so a debounced sync starts before the app is suspended.
      if (appState === 'active' || (appState === 'background' && debounceTimer !== undefined)) startSync();
    });
    startSync();

    return () => {
      clearTimeout(debounceTimer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [dispatch, isEnabled, store]);
}
