import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyGuess, getScore, giveUpRound, revealClue, type ClueRound } from '@/domain/clueRound';
import { appendRecentId } from '@/domain/randomDraw';

export interface CluesState {
  clueBestScore: number;
  /** Oldest first. */
  recentIds: number[];
  round: ClueRound | null;
}

const initialState: CluesState = { clueBestScore: 0, recentIds: [], round: null };

export const cluesSlice = createSlice({
  name: 'clues',
  initialState,
  reducers: {
    cluesRestored: (_state, action: PayloadAction<CluesState>) => action.payload,
    roundStarted(state, action: PayloadAction<ClueRound>) {
      state.round = action.payload;
      state.recentIds = appendRecentId(state.recentIds, action.payload.creatureId);
    },
    clueRevealed(state) {
      state.round &&= revealClue(state.round);
    },
    guessSubmitted(state, action: PayloadAction<number>) {
      state.round &&= applyGuess(state.round, action.payload, state.clueBestScore);
      if (state.round?.verdict) state.clueBestScore = Math.max(state.clueBestScore, getScore(state.round));
    },
    roundGivenUp(state) {
      state.round &&= giveUpRound(state.round);
    },
  },
  selectors: {
    selectClues: (state) => state,
    selectRound: (state) => state.round,
  },
});

export const { cluesRestored, roundStarted, clueRevealed, guessSubmitted, roundGivenUp } = cluesSlice.actions;
export const { selectClues, selectRound } = cluesSlice.selectors;
