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
  const quiz = useDeferredValue(useAppSelector(selectQuiz));
  // A question that was answered before the screen opened is about to be replaced, and is not shown again.
  const [expiredQuestion] = useState(quiz.question?.selectedId === null ? null : quiz.question);
  const question = quiz.question === expiredQuestion ? null : quiz.question;

  useLayoutEffect(() => {
    dispatch(askNextQuestion());
  }, [dispatch]);

  return (
    <SplitScreen
      first={
        <>
          <ScreenHeader title={t('menu.quiz')} actions={<RegionFilter region={quiz.region} />} />
          {!isSplit && <StreakDisplays streaks={quiz} />}
          <Bezel>
            {question && <RevealScreen creatureId={question.creatureId} verdict={getQuizVerdict(question, quiz)} />}
          </Bezel>
        </>
      }
      second={
        <>
          {isSplit && <StreakDisplays streaks={quiz} />}
          {question && <QuizKeys question={question} />}
        </>
      }
    />
  );
}
