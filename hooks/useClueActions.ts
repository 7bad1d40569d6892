import type { UnknownAction } from '@reduxjs/toolkit';
import { getFixedT } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { CLUE_KINDS, type ClueRound } from '@/domain/clueRound';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useRevealFeedback } from '@/hooks/useRevealFeedback';
import { useLanguage } from '@/hooks/useSettings';
import { useSpeech } from '@/hooks/useSpeech';
import { getEntryUtterances } from '@/i18n/entryScript';
import { getClueUtterances, getSpokenName } from '@/i18n/gameScripts';
import { clueRevealed, guessSubmitted, roundGivenUp, selectRound } from '@/redux/clues/slice';
import { startNextRound } from '@/redux/clues/thunks';
import { selectUnits } from '@/redux/settings/slice';
import type { SpeechScript } from '@/services/narrator';
import { playHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/showToast';

export interface ClueActions {
  /** Reveals and speaks the next clue. After the last one it repeats them all. */
  speakNextClue: () => void;
  /** Speaks the revealed clues, or the whole entry once the round has ended. */
  repeatClues: () => void;
  submitGuess: (guessId: number) => void;
  giveUp: () => void;
  playAgain: () => void;
}

/** The player's actions in "Who is it?", with their speech and haptics. */
export function useClueActions(): ClueActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const language = useLanguage();
  const units = useAppSelector(selectUnits);
  const { speak, speakAutomatically, stop } = useSpeech();
  const reportReveal = useRevealFeedback();

  /** Returns the round after `action`, or null if `action` did not change it. */
  function updateRound(action: UnknownAction): ClueRound | null {
    const previousRound = selectRound(store.getState());
    store.dispatch(action);
    const round = selectRound(store.getState());
    return round === previousRound ? null : round;
  }

  function getCluesScript({ creatureId, clueCount }: ClueRound, startIndex: number): SpeechScript {
    return (spokenLanguage) =>
      CLUE_KINDS.slice(startIndex, clueCount).flatMap((kind) =>
        getClueUtterances(creatureId, kind, units, spokenLanguage),
      );
  }

  function repeatClues(): void {
    const round = selectRound(store.getState());
    if (round?.verdict) speak((spokenLanguage) => getEntryUtterances(round.creatureId, spokenLanguage));
    else if (round) speak(getCluesScript(round, 0));
  }

  function reportWrongGuess(round: ClueRound, guessId: number): void {
    const script: SpeechScript = (spokenLanguage) => {
      const rejection = getFixedT(spokenLanguage)('games.wrongGuess', { name: getSpokenName(guessId, spokenLanguage) });
      // A second utterance would be taken for the entry text and move its word highlight.
      return [[rejection, ...getCluesScript(round, round.clueCount - 1)(spokenLanguage)].join(' ')];
    };
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(script(language).join(' '));
    speakAutomatically(script);
  }

  return {
    repeatClues,
    speakNextClue() {
      const round = updateRound(clueRevealed());
      if (round) speak(getCluesScript(round, round.clueCount - 1));
      else repeatClues();
    },
    submitGuess(guessId) {
      const round = updateRound(guessSubmitted(guessId));
      if (round?.verdict) reportReveal(round.creatureId, round.verdict);
      else if (round) reportWrongGuess(round, guessId);
      else showToast('info', t('games.repeatedGuess', { name: getCreature(guessId).names[language] }));
    },
    giveUp() {
      const round = updateRound(roundGivenUp());
      if (round) reportReveal(round.creatureId, 'gaveUp');
    },
    playAgain() {
      stop();
      store.dispatch(startNextRound());
    },
  };
}
