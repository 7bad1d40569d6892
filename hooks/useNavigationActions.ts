import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { entryOpened } from '@/redux/dex/slice';

/** Returns to the previous screen, or to the Dex when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/dex');
}

export function openDexGrid(dexId: number): void {
  router.navigate(`/tracker/${dexId}`);
}

/**
 * Returns a function that shows and reads an entry. With `push` the Dex opens above the current screen and has a
 * key that returns to it; with `dismiss` the current screen closes.
 */
export function useOpenEntry(mode: 'push' | 'dismiss' = 'push'): (creatureId: number) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (creatureId) => {
      dispatch(entryOpened(creatureId));
      if (mode === 'push') router.navigate({ pathname: '/dex', params: { from: 'list' } });
      else router.dismissTo('/dex');
    },
    [dispatch, mode],
  );
}
