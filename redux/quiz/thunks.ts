import { t } from 'i18next';

import { createQuestion, getQuizVerdict } from '@/domain/quiz';
import { getPoolIds, type QuizRegion } from '@/domain/quizPools';
import { questionAnswered, questionAsked, regionSelected, selectHasOpenQuestion, selectQuiz } from '@/redux/quiz/slice';
import type { AppThunk } from '@/redux/store';
import type { Verdict } from '@/types/game';
import { showToast } from '@/utils/showToast';

function replaceQuestion(): AppThunk {
  return (dispatch, getState) => {
    const { region, recentIds } = selectQuiz(getState());
    dispatch(questionAsked(createQuestion(getPoolIds(region), recentIds, Math.random)));
  };
}

/** An unanswered question is kept, so that reopening the quiz does not skip it. */
export function askNextQuestion(): AppThunk {
  return (dispatch, getState) => {
    if (!selectHasOpenQuestion(getState())) dispatch(replaceQuestion());
  };
}

/** Returns the verdict, or null if the question already has an answer. */
export function answerQuestion(selectedId: number): AppThunk<Verdict | null> {
  return (dispatch, getState) => {
    if (!selectHasOpenQuestion(getState())) return null;
    dispatch(questionAnswered(selectedId));
    const quiz = selectQuiz(getState());
    return quiz.question && getQuizVerdict(quiz.question, quiz);
  };
}

/** During a streak an unanswered question is kept, so that changing the region does not skip it. */
export function changeRegion(region: QuizRegion): AppThunk {
  return (dispatch, getState) => {
    const quiz = selectQuiz(getState());
    if (region === quiz.region) return;
    dispatch(regionSelected(region));
    if (quiz.currentStreak > 0 && selectHasOpenQuestion(getState())) showToast('info', t('games.regionDeferred'));
    else dispatch(replaceQuestion());
  };
}
