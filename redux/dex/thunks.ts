import { t } from 'i18next';

import { CREATURE_COUNT } from '@/catalog/creatures';
import { getAdjacentId, parseCreatureId } from '@/domain/entryNumber';
import { entryOpened, numberRejected, readRequested, selectTypedDigits } from '@/redux/dex/slice';
import { selectCurrentCreatureId } from '@/redux/settings/slice';
import type { AppThunk } from '@/redux/store';
import { playHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/showToast';

export function submitTypedNumber(): AppThunk {
  return (dispatch, getState) => {
    const typedDigits = selectTypedDigits(getState());
    const creatureId = parseCreatureId(typedDigits);
    if (typedDigits === '') {
      dispatch(readRequested());
    } else if (creatureId !== null) {
      dispatch(entryOpened(creatureId));
    } else {
      dispatch(numberRejected());
      playHaptic('error');
      showToast('error', t('dex.outOfRange', { max: CREATURE_COUNT }));
    }
  };
}

export function openAdjacentEntry(step: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    dispatch(entryOpened(getAdjacentId(selectCurrentCreatureId(getState()), step)));
  };
}
