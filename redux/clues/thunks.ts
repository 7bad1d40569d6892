import { createRound } from '@/domain/clueRound';
import { roundStarted, selectClues } from '@/redux/clues/slice';
import type { AppThunk } from '@/redux/store';

/** A round in progress is kept, so that reopening the game continues it. */
export function startNextRound(): AppThunk {
  return (dispatch, getState) => {
    const { round, recentIds } = selectClues(getState());
    if (round?.verdict !== null) dispatch(roundStarted(createRound(recentIds, Math.random)));
  };
}
