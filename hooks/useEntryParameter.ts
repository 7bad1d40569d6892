import { t } from 'i18next';
import { useLayoutEffect } from 'react';

import { CREATURE_COUNT } from '@/catalog/creatures';
import { parseCreatureId } from '@/domain/entryNumber';
import { useAppDispatch } from '@/hooks/useAppStore';
import { entryOpened } from '@/redux/dex/slice';
import { showToast } from '@/utils/showToast';

/** Opens the entry that a route's `?id=` names. An invalid value keeps the current entry and says why. */
export function useEntryParameter(idParameter: string | string[] | undefined): void {
  const dispatch = useAppDispatch();
  const idText = idParameter?.toString();
  useLayoutEffect(() => {
    if (idText === undefined) return;
    const creatureId = parseCreatureId(idText);
    if (creatureId === null) showToast('error', t('dex.outOfRange', { max: CREATURE_COUNT }));
    else dispatch(entryOpened(creatureId));
  }, [dispatch, idText]);
}
