import type { Posture } from '@/types/fold';

export type PosturePathname = '/' | '/dex' | '/data';

/** How long HalfOpen must last after Closed before it opens the data screen; unfolding passes through it faster. */
export const UNFOLD_HOLD_MS = 1000;

/** Returns the route that a posture change leads to from `pathname`, or null to stay. Other screens always stay. */
export function getPathnameForPosture(previous: Posture, posture: Posture, pathname: string): PosturePathname | null {
  if (pathname === '/') return previous === 'closed' || posture === 'flat' ? '/dex' : null;
  if (pathname !== '/dex' && pathname !== '/data') return null;
  if (posture === 'closed') return '/';
  if (pathname === '/data') return posture === 'flat' ? '/dex' : null;
  return previous === 'flat' ? '/data' : null;
}
