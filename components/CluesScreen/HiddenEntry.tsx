import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUESTION_MARK_ART } from '@/assets/badges';
import { WrongGuess } from '@/components/CluesScreen/WrongGuess';
import { AppText } from '@/components/ui/AppText';
import { PixelArtImage } from '@/components/ui/PixelArtImage';
import { ScreenGlow } from '@/components/ui/ScreenGlow';
import { getScore, type ClueRound } from '@/domain/clueRound';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { gameColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const MARK_SCALE = 0.62;
const MAX_MARK_SIZE = 192;

/** The screen during a round: a question mark, the points at stake, and the wrong guesses so far. */
export function HiddenEntry({ round, bestScore }: { round: ClueRound; bestScore: number }): ReactElement {
  const { t } = useTranslation();
  const [{ height }, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} style={styles.screen}>
      <ScreenGlow color={gameColors.hiddenEntry} />
      <View style={styles.center}>
        <View accessible role="img" accessibilityLabel={t('games.hiddenEntry')}>
          <PixelArtImage art={QUESTION_MARK_ART} size={Math.min(height * MARK_SCALE, MAX_MARK_SIZE)} />
        </View>
      </View>
      <View style={styles.scores}>
        <AppText variant="number">{`${t('games.worth')} ${getScore(round)}`}</AppText>
        <AppText variant="number">{`${t('games.best')} ${bestScore}`}</AppText>
      </View>
      <View style={styles.guesses}>
        {round.wrongGuessIds.map((guessId) => (
          <WrongGuess key={guessId} creatureId={guessId} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', padding: spacing.sm },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  scores: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  guesses: { flexDirection: 'row', gap: spacing.xs },
});
