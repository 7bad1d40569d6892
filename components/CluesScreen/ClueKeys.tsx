import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuessField } from '@/components/CluesScreen/GuessField';
import { Key } from '@/components/ui/Key';
import { keyRowStyles, RevealKeys } from '@/components/ui/RevealKeys';
import { ScoreDisplay } from '@/components/ui/ScoreDisplay';
import { canGuess, canRevealClue, getScore, type ClueRound } from '@/domain/clueRound';
import type { ClueActions } from '@/hooks/useClueActions';
import { spacing } from '@/theme/metrics';

interface ClueKeysProps {
  round: ClueRound;
  bestScore: number;
  actions: ClueActions;
}

/** The two rows under the clues: the guess field and keys during a round, the scores and next steps after it. */
export function ClueKeys({ round, bestScore, actions }: ClueKeysProps): ReactElement {
  const { t } = useTranslation();

  if (round.verdict) {
    return (
      <>
        <View style={styles.row}>
          <ScoreDisplay icon="star" label={t('games.score')} value={getScore(round)} />
          <ScoreDisplay icon="trophy" label={t('games.best')} value={bestScore} isRecord={round.verdict === 'record'} />
        </View>
        <View style={keyRowStyles.row}>
          <RevealKeys
            creatureId={round.creatureId}
            continueText={t('games.playAgain')}
            continueIcon="replay"
            onContinue={actions.playAgain}
          />
        </View>
      </>
    );
  }

  const hasClue = canGuess(round);
  const hasNextClue = canRevealClue(round);
  const nextClueText = t(hasClue ? 'games.nextClue' : 'games.firstClue');
  const speakerText = hasNextClue ? nextClueText : t('games.repeatClues');

  return (
    <>
      <View style={styles.row}>
        <GuessField isDisabled={!hasClue} onGuess={actions.submitGuess} />
        {hasClue && hasNextClue && (
          <Key
            icon="replay"
            accessibilityLabel={t('games.repeatClues')}
            onPress={actions.repeatClues}
            style={styles.repeatKey}
          />
        )}
      </View>
      <View style={keyRowStyles.row}>
        <Key
          tone="dark"
          text={t('games.giveUp')}
          accessibilityLabel={t('games.giveUp')}
          disabled={!hasClue}
          onPress={actions.giveUp}
          style={keyRowStyles.secondaryKey}
        />
        <Key
          testID="clue-speaker"
          tone="primary"
          icon="volume-high"
          text={speakerText}
          accessibilityLabel={speakerText}
          onPress={actions.speakNextClue}
          style={keyRowStyles.primaryKey}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm - 2 },
  repeatKey: { width: 56 },
});
