import { useState } from 'react';

import { filterDexEntries, type DexCriteria } from '@/domain/dexEntries';
import { useAppStore } from '@/hooks/useAppStore';
import { selectDexCatches } from '@/redux/collection/slice';
import type { RegionalDex, RegionalDexEntry } from '@/types/creature';

export const NO_CRITERIA: DexCriteria = { filter: 'all', query: '' };

interface DexEntries {
  criteria: DexCriteria;
  entries: readonly RegionalDexEntry[];
  changeCriteria: (changes: Partial<DexCriteria>) => void;
}

/** Filters `dex` only when the criteria change, so that a toggled cell does not leave the grid. */
export function useDexEntries(dex: RegionalDex): DexEntries {
  const store = useAppStore();
  const [listing, setListing] = useState({ criteria: NO_CRITERIA, entries: dex.entries });

  function changeCriteria(changes: Partial<DexCriteria>): void {
    const criteria = { ...listing.criteria, ...changes };
    const { creatures } = selectDexCatches(store.getState(), dex.id);
    setListing({ criteria, entries: filterDexEntries(dex, criteria, creatures) });
  }

  return { ...listing, changeCriteria };
}
