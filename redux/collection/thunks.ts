import { t } from 'i18next';

import { getCreature } from '@/catalog/creatures';
import { selectIsCaught, selectIsFavourite, selectTeam } from '@/redux/collection/slice';
import { saveEdit } from '@/redux/collection/storage';
import { selectLanguage } from '@/redux/settings/slice';
import type { AppThunk } from '@/redux/store';
import type { CollectionEdit, TeamSlotEdit } from '@/types/collection';
import { showToast } from '@/utils/showToast';

/** Resolves to whether `edit` was stored. The user is told if it was not. */
export function editCollection(edit: CollectionEdit): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isSaved = await dispatch(saveEdit(edit));
    if (!isSaved) showToast('error', t('common.saveFailed'));
    return isSaved;
  };
}

/** Applies `edits`. Once all are stored, shows `message` with an Undo action that applies `undoEdits`. */
function editWithUndo(edits: CollectionEdit[], undoEdits: CollectionEdit[], message: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const applyEdits = (list: CollectionEdit[]): Promise<boolean[]> =>
      Promise.all(list.map((edit) => dispatch(editCollection(edit))));
    if ((await applyEdits(edits)).includes(false)) return;
    showToast('success', message, { label: t('collection.undo'), onPress: () => void applyEdits(undoEdits) });
  };
}

export function toggleCatch(dexId: number, creatureId: number): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const isCaught = !selectIsCaught(getState(), dexId, creatureId);
    return dispatch(editCollection({ kind: 'catches', dexId, creatureIds: [creatureId], isCaught }));
  };
}

/** Undo un-catches all of `creatureIds`, so pass only those that are missing. */
export function markAllCaught(dexId: number, creatureIds: readonly number[]): AppThunk<Promise<void>> {
  const edit = { kind: 'catches', dexId, creatureIds, isCaught: true } as const;
  const message = t('collection.grid.marked', { count: creatureIds.length });
  return editWithUndo([edit], [{ ...edit, isCaught: false }], message);
}

export function toggleFavourite(creatureId: number): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const isFavourite = !selectIsFavourite(getState(), creatureId);
    return dispatch(editCollection({ kind: 'favourite', creatureId, isFavourite }));
  };
}

export function addFavourite(creatureId: number): AppThunk<Promise<boolean>> {
  return editCollection({ kind: 'favourite', creatureId, isFavourite: true });
}

export function removeFavourite(creatureId: number): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const edit = { kind: 'favourite', creatureId, isFavourite: false } as const;
    const name = getCreature(creatureId).names[selectLanguage(getState())];
    return dispatch(
      editWithUndo([edit], [{ ...edit, isFavourite: true }], t('collection.favourites.removed', { name })),
    );
  };
}

export function setTeamSlot(slot: number, creatureId: number | null): AppThunk<Promise<boolean>> {
  return editCollection({ kind: 'teamSlot', slot, creatureId });
}

/** Empties `onlySlot`, or every slot if it is omitted. */
export function removeTeamMembers(onlySlot?: number): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const undoEdits = selectTeam(getState())
      .map((creatureId, index): TeamSlotEdit => ({ kind: 'teamSlot', slot: index + 1, creatureId }))
      .filter(({ slot, creatureId }) => creatureId !== null && slot === (onlySlot ?? slot));
    const edits = undoEdits.map((edit) => ({ ...edit, creatureId: null }));
    return dispatch(editWithUndo(edits, undoEdits, t('collection.team.removed', { count: edits.length })));
  };
}
