import { t } from 'i18next';

import { selectIsCaught, selectIsFavourite } from '@/redux/collection/slice';
import { saveEdit } from '@/redux/collection/storage';
import type { AppThunk } from '@/redux/store';
import type { CollectionEdit } from '@/types/collection';
import { showToast } from '@/utils/showToast';

/** Resolves to whether `edit` was stored. The user is told if it was not. */
export function editCollection(edit: CollectionEdit): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isSaved = await dispatch(saveEdit(edit));
    if (!isSaved) showToast('error', t('common.saveFailed'));
    return isSaved;
  };
}

export function toggleCatch(dexId: number, creatureId: number): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const isCaught = !selectIsCaught(getState(), dexId, creatureId);
    return dispatch(editCollection({ kind: 'catches', dexId, creatureIds: [creatureId], isCaught }));
  };
}

export function toggleFavourite(creatureId: number): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const isFavourite = !selectIsFavourite(getState(), creatureId);
    return dispatch(editCollection({ kind: 'favourite', creatureId, isFavourite }));
  };
}

export function setTeamSlot(slot: number, creatureId: number | null): AppThunk<Promise<boolean>> {
  return editCollection({ kind: 'teamSlot', slot, creatureId });
}
