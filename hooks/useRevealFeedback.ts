import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLanguage } from '@/hooks/useSettings';
import { useSpeech } from '@/hooks/useSpeech';
import { getRevealUtterance } from '@/i18n/gameScripts';
import type { Verdict } from '@/types/game';
import { playHaptic } from '@/utils/haptics';

/** Returns a function that reports the end of a question or round by haptic, speech and screen reader. */
export function useRevealFeedback(): (creatureId: number, verdict: Verdict) => void {
  const language = useLanguage();
  const { speakAutomatically } = useSpeech();
  return useCallback(
    (creatureId, verdict) => {
      if (verdict !== 'gaveUp') playHaptic(verdict === 'wrong' ? 'error' : 'success');
      AccessibilityInfo.announceForAccessibility(getRevealUtterance(creatureId, verdict, language));
      speakAutomatically((spokenLanguage) => [getRevealUtterance(creatureId, verdict, spokenLanguage)]);
    },
    [language, speakAutomatically],
  );
}
