import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ChoiceKey, type ChoiceSize, type ChoiceStatus } from '@/components/QuizScreen/ChoiceKey';
import { Key } from '@/components/ui/Key';
import { keyRowStyles, RevealKeys } from '@/components/ui/RevealKeys';
import type { DeviceLayout } from '@/domain/deviceLayout';
import type { QuizQuestion } from '@/domain/quiz';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useRevealFeedback } from '@/hooks/useRevealFeedback';
import { useNarratorValue, useSpeech } from '@/hooks/useSpeech';
import { getSpokenName } from '@/i18n/gameScripts';
import { answerQuestion, askNextQuestion } from '@/redux/quiz/thunks';
import { spacing } from '@/theme/metrics';

/** Below these heights the four choices form two rows. */
const MIN_COLUMN_WINDOW_HEIGHT = 800;
const MIN_COLUMN_HALF_HEIGHT = 380;

const MIN_LARGE_HALF_HEIGHT = 600;

function getChoiceSize({ height, regions }: DeviceLayout): ChoiceSize {
  if (!regions) return height >= MIN_COLUMN_WINDOW_HEIGHT ? 'regular' : 'halfWidth';
  if (regions.second.height >= MIN_LARGE_HALF_HEIGHT) return 'large';
  return regions.second.height >= MIN_COLUMN_HALF_HEIGHT ? 'regular' : 'halfWidth';
}

function getChoiceStatus({ creatureId, selectedId }: QuizQuestion, choiceId: number, isSpoken: boolean): ChoiceStatus {
  if (selectedId === null) return isSpoken ? 'spoken' : 'open';
  if (choiceId === creatureId) return 'correct';
  return choiceId === selectedId ? 'wrong' : 'unselected';
}

/** The choices keep their positions after an answer, so the second tap of a double tap reaches no other key. */
export function QuizKeys({ question }: { question: QuizQuestion }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const layout = useDeviceLayout();
  const { speak, stop } = useSpeech();
  const reportReveal = useRevealFeedback();
  const isSpeaking = useNarratorValue((state) => state.isSpeaking);
  const spokenIndex = useNarratorValue((state) => state.utteranceIndex);
  const { creatureId, choiceIds, selectedId } = question;
  const size = getChoiceSize(layout);
  const readText = t(isSpeaking ? 'dex.stopReading' : 'games.readChoices');

  function handleAnswer(choiceId: number): void {
    const verdict = dispatch(answerQuestion(choiceId));
    if (verdict) reportReveal(creatureId, verdict);
  }

  function handleRead(): void {
    speak((language) => choiceIds.map((choiceId) => `${getSpokenName(choiceId, language)}?`));
  }

  function handleNext(): void {
    stop();
    dispatch(askNextQuestion());
    AccessibilityInfo.announceForAccessibility(t('games.silhouette'));
  }

  return (
    <>
      <View style={[styles.choices, size === 'halfWidth' && styles.grid, layout.regions && styles.splitChoices]}>
        {choiceIds.map((choiceId, index) => (
          <ChoiceKey
            key={choiceId}
            creatureId={choiceId}
            status={getChoiceStatus(question, choiceId, index === spokenIndex)}
            size={size}
            onPress={() => handleAnswer(choiceId)}
          />
        ))}
      </View>
      <View style={keyRowStyles.row}>
        {selectedId === null ? (
          <Key
            tone="digit"
            icon={isSpeaking ? 'stop' : 'volume-high'}
            text={readText}
            accessibilityLabel={readText}
            onPress={isSpeaking ? stop : handleRead}
            style={keyRowStyles.primaryKey}
          />
        ) : (
          <RevealKeys
            creatureId={creatureId}
            continueText={t('games.nextQuestion')}
            continueIcon="arrow-right-bold"
            onContinue={handleNext}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { justifyContent: 'center', gap: spacing.sm - 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  splitChoices: { flex: 1 },
});
