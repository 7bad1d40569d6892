import { useSyncExternalStore } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { selectIsCaught } from '@/redux/collection/slice';
import type { EnqueueTask } from '@/utils/frameQueue';

/** Re-renders through `enqueueUpdate`, so that marking all or syncing does not render every cell in one task. */
export function useIsCaught(dexId: number, creatureId: number, enqueueUpdate: EnqueueTask): boolean {
  const store = useAppStore();
  const getIsCaught = (): boolean => selectIsCaught(store.getState(), dexId, creatureId);

  function subscribe(notify: () => void): () => void {
    let isCaught = getIsCaught();
    return store.subscribe(() => {
      if (getIsCaught() === isCaught) return;
      isCaught = getIsCaught();
      enqueueUpdate(notify);
    });
  }

  return useSyncExternalStore(subscribe, getIsCaught);
}
