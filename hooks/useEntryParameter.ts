import { t } from 'i18next';
import { useEffect, useLayoutEffect } from 'react';

import { CREATURE_COUNT } from '@/catalog/creatures';
import { parseCreatureId } from '@/domain/entryNumber';
import { useAppDispatch } from '@/hooks/useAppStore';
import { entryOpened } from '@/redux/dex/slice';
import { showToast } from '@/utils/showToast';

/** Opens the entry that a route's `?id=` names. An invalid value keeps the current entry and says why. */
export function useEntryParameter(idParameter: string | string[] | undefined): void {
  const dispatch = useAppDispatch();
  const idText = idParameter?.toString();
  const creatureId = parseCreatureId(idText);

  useLayoutEffect(() => {
    if (creatureId !== null) dispatch(entryOpened(creatureId));
  }, [creatureId, dispatch]);

  // Not a layout effect: on a cold start the toast host re-attaches its ref later in the same commit.
  useEffect(() => {
    if (idText !== undefined && creatureId === null) showToast('error', t('dex.outOfRange', { max: CREATURE_COUNT }));
  }, [creatureId, idText]);
}
