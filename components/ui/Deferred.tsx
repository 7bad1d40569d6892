import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render after the first commit, so that a screen's frame appears without
 * waiting for its content. Each level of nesting commits separately, which `useDeferredValue` would not do.
 */
export function Deferred({ children, fallback }: { children: ReactNode; fallback?: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    startTransition(() => setIsMounted(true));
  }, []);
  return isMounted ? children : fallback;
}
