import { useDeferredValue, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClueDisplay } from '@/components/CluesScreen/ClueDisplay';
import { ClueKeys } from '@/components/CluesScreen/ClueKeys';
import { HiddenEntry } from '@/components/CluesScreen/HiddenEntry';
import { Bezel } from '@/components/ui/Bezel';
import { RevealScreen } from '@/components/ui/RevealScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SplitScreen } from '@/components/ui/SplitScreen';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useClueActions } from '@/hooks/useClueActions';
import { selectClues } from '@/redux/clues/slice';
import { startNextRound } from '@/redux/clues/thunks';

export function CluesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { round: storedRound, clueBestScore } = useDeferredValue(useAppSelector(selectClues));
  // A round that ended before the screen opened is about to be replaced, and is not shown again.
  const [expiredRound] = useState(storedRound?.verdict ? storedRound : null);
  const round = storedRound === expiredRound ? null : storedRound;
  const actions = useClueActions();

  useLayoutEffect(() => {
    dispatch(startNextRound());
  }, [dispatch]);

  return (
    <SplitScreen
      portraitSecondStyle={styles.portraitControls}
      first={
        <>
          <ScreenHeader title={t('menu.clues')} />
          <Bezel>
            {round?.verdict === null && <HiddenEntry round={round} bestScore={clueBestScore} />}
            {round?.verdict && <RevealScreen creatureId={round.creatureId} verdict={round.verdict} />}
          </Bezel>
        </>
      }
      second={
        round && (
          <>
            <ClueDisplay round={round} onRepeat={actions.repeatClues} />
            <ClueKeys round={round} bestScore={clueBestScore} actions={actions} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  portraitControls: { height: '53%', minHeight: 380, maxHeight: '66%' },
});
