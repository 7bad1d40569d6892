import { useDeferredValue, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuizKeys } from '@/components/QuizScreen/QuizKeys';
import { RegionFilter } from '@/components/QuizScreen/RegionFilter';
import { StreakDisplays } from '@/components/QuizScreen/StreakDisplays';
import { Bezel } from '@/components/ui/Bezel';
import { RevealScreen } from '@/components/ui/RevealScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SplitScreen } from '@/components/ui/SplitScreen';
import { getQuizVerdict } from '@/domain/quiz';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { selectQuiz } from '@/redux/quiz/slice';
import { askNextQuestion } from '@/redux/quiz/thunks';

export function QuizScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSplit = useDeviceLayout().regions !== null;
  const quiz = useAppSelector(selectQuiz);
  const { question } = quiz;
  // The keys respond at once, and the displays follow in an interruptible render.
  const displayedQuiz = useDeferredValue(quiz);
  // A question that was answered before the screen opened is about to be replaced, and is not shown again.
  const [expiredQuestion] = useState(question?.selectedId === null ? null : question);
  const displayedQuestion = displayedQuiz.question === expiredQuestion ? null : displayedQuiz.question;

  useLayoutEffect(() => {
    dispatch(askNextQuestion());
  }, [dispatch]);

  return (
    <SplitScreen
      first={
        <>
          <ScreenHeader title={t('menu.quiz')} actions={<RegionFilter region={quiz.region} />} />
          {!isSplit && <StreakDisplays streaks={displayedQuiz} />}
          <Bezel>
            {displayedQuestion && (
              <RevealScreen
                creatureId={displayedQuestion.creatureId}
                verdict={getQuizVerdict(displayedQuestion, displayedQuiz)}
              />
            )}
          </Bezel>
        </>
      }
      second={
        <>
          {isSplit && <StreakDisplays streaks={displayedQuiz} />}
          {question && <QuizKeys question={question} />}
        </>
      }
    />
  );
}
