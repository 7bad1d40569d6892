import { router, usePathname } from 'expo-router';
import { useEffect, useLayoutEffect, useRef } from 'react';

import { getPathnameForPosture, UNFOLD_HOLD_MS, type PosturePathname } from '@/domain/postureNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { navigateBack } from '@/hooks/useNavigationActions';
import { isModalOpen } from '@/hooks/useOpenModals';
import { selectPosture } from '@/redux/fold/slice';
import type { Posture } from '@/types/fold';

function navigateBetween(pathname: string, nextPathname: PosturePathname): void {
  if (nextPathname === '/') router.dismissTo('/');
  else if (pathname === '/data') navigateBack();
  else router.navigate(nextPathname);
}

/** Moves between the lid, the Dex and the data screen as the posture changes. */
export function useFoldPosture(): void {
  const store = useAppStore();
  const pathname = usePathname();
  // Runs ahead of `pathname` after a posture change, because the next reading can arrive before the router renders.
  const expectedPathname = useRef(pathname);

  useEffect(() => {
    expectedPathname.current = pathname;
  }, [pathname]);

  useLayoutEffect(() => {
    let holdTimer: ReturnType<typeof setTimeout> | undefined;

    function followPosture(previous: Posture, next: Posture): void {
      const nextPathname = getPathnameForPosture(previous, next, expectedPathname.current);
      // A modal would stay above the data screen, so the Dex keeps its menu or search instead.
      if (nextPathname === null || (nextPathname === '/data' && isModalOpen())) return;
      navigateBetween(expectedPathname.current, nextPathname);
      expectedPathname.current = nextPathname;
    }

    // The posture at launch is not a change: the app stays on the lid, or on the screen that a link opened.
    let posture = selectPosture(store.getState());

    const unsubscribe = store.subscribe(() => {
      const previous = posture;
      posture = selectPosture(store.getState());
      if (posture === previous) return;

      clearTimeout(holdTimer);
      followPosture(previous, posture);
      if (previous === 'closed' && posture === 'halfOpen') {
        holdTimer = setTimeout(() => followPosture('flat', 'halfOpen'), UNFOLD_HOLD_MS);
      }
    });

    return () => {
      unsubscribe();
      clearTimeout(holdTimer);
    };
  }, [store]);
}
