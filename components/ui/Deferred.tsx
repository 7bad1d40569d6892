import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render after the first commit. A screen's frame therefore appears, and its
 * transition starts, without waiting for its content.
 */
export function Deferred({ children, fallback }: { children: ReactNode; fallback?: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
