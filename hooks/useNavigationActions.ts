import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { entryOpened } from '@/redux/dex/slice';

/** Returns to the previous screen, or to the Dex when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/dex');
}

/** Navigates in a new task, separate from the one that renders the control's released state. */
export function navigateBackAfterPress(): void {
  setTimeout(navigateBack);
}

/** Navigates in a new task, as `navigateBackAfterPress` does. */
export function openDataScreen(): void {
  setTimeout(() => router.navigate('/data'));
}

export function openDexGrid(dexId: number): void {
  router.navigate(`/tracker/${dexId}`);
}

/** Returns a function that reads an entry in a Dex above the current screen, with a key that returns to it. */
export function useOpenEntry(): (creatureId: number) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (creatureId) => {
      dispatch(entryOpened(creatureId));
      router.navigate({ pathname: '/dex', params: { from: 'list' } });
    },
    [dispatch],
  );
}

/** Returns a function that closes the current screen and reads an entry in the Dex below it. */
export function useReturnToEntry(): (creatureId: number) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (creatureId) => {
      dispatch(entryOpened(creatureId));
      // `router.dismissTo` would drop the parameters of that Dex, and with them its back key.
      navigation.dispatch({ type: 'POP_TO', payload: { name: 'dex', merge: true } });
    },
    [dispatch, navigation],
  );
}

/** Returns a function that opens `pathname` directly above the first Dex, so that menu trips do not grow the stack. */
export function useOpenFromMenu(): (pathname: string) => void {
  const navigation = useNavigation();
  return (pathname) => {
    const routes = navigation.getState()?.routes ?? [];
    const extraRouteCount = routes.length - 1 - routes.findIndex(({ name }) => name === 'dex');
    if (extraRouteCount > 0) router.dismiss(extraRouteCount);
    router.navigate(pathname);
  };
}
