import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getNextStreaks, type QuizQuestion, type QuizStreaks } from '@/domain/quiz';
import type { QuizRegion } from '@/domain/quizPools';
import { appendRecentId } from '@/domain/randomDraw';

export interface QuizState extends QuizStreaks {
  region: QuizRegion;
  /** Shared by all regions, oldest first. */
  recentIds: number[];
  question: QuizQuestion | null;
}

const initialState: QuizState = {
  currentStreak: 0,
  bestStreak: 0,
  previousBestStreak: 0,
  region: 'all',
  recentIds: [],
  question: null,
};

export const quizSlice = createSlice({
  name: 'quiz',
  initialState,
  reducers: {
    quizRestored: (_state, action: PayloadAction<QuizState>) => action.payload,
    questionAsked(state, action: PayloadAction<QuizQuestion>) {
      state.question = action.payload;
      state.recentIds = appendRecentId(state.recentIds, action.payload.creatureId);
    },
    questionAnswered(state, action: PayloadAction<number>) {
      if (state.question?.selectedId !== null) return;
      state.question.selectedId = action.payload;
      Object.assign(state, getNextStreaks(state, action.payload === state.question.creatureId));
    },
    regionSelected(state, action: PayloadAction<QuizRegion>) {
      state.region = action.payload;
    },
  },
  selectors: {
    selectQuiz: (state) => state,
    selectHasOpenQuestion: (state) => state.question?.selectedId === null,
  },
});

export const { quizRestored, questionAsked, questionAnswered, regionSelected } = quizSlice.actions;
export const { selectQuiz, selectHasOpenQuestion } = quizSlice.selectors;
