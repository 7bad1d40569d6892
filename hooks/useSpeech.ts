import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useMemo, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/hooks/useServices';
import { selectActiveVoice } from '@/redux/settings/selectors';
import { selectLanguage, selectSettings } from '@/redux/settings/slice';
import type { Narrator, NarratorState, SpeechScript } from '@/services/narrator';
import type { Voice } from '@/types/settings';

export const NarratorContext = createContext<Narrator | null>(null);

export interface SpeechControls {
  /** Speaks because the user pressed a key to hear it. `voice` overrides the selected voice. */
  speak: (script: SpeechScript, voice?: Voice) => void;
  /** Replaces any speech in progress, but stays silent if "Read entries aloud" is off or a screen reader runs. */
  speakAutomatically: (script: SpeechScript) => void;
  stop: () => void;
}

export function useNarrator(): Narrator {
  return useRequiredContext(NarratorContext, 'NarratorContext');
}

/** Subscribes to one primitive value derived from the narrator's state. */
export function useNarratorValue<Value extends boolean | number | null>(
  select: (state: NarratorState) => Value,
): Value {
  const narrator = useNarrator();
  return useSyncExternalStore(narrator.subscribe, () => select(narrator.getState()));
}

/** Speech for one screen: it stops when the screen loses focus or the app enters the background. */
export function useSpeech(): SpeechControls {
  const narrator = useNarrator();
  const store = useAppStore();
  const { screenReader } = useServices();
  const stopOwnNarration = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'background') narrator.stop();
      });
      return () => {
        subscription.remove();
        // The next screen can start speaking before this one receives its blur event.
        stopOwnNarration.current?.();
      };
    }, [narrator]),
  );

  return useMemo(() => {
    function playScript(script: SpeechScript, isExplicit: boolean, voice?: Voice): void {
      stopOwnNarration.current = narrator.play({
        script,
        language: selectLanguage(store.getState()),
        voice: voice ?? selectActiveVoice(store.getState()),
        isExplicit,
      });
    }
    return {
      speak: (script, voice) => playScript(script, true, voice),
      speakAutomatically(script) {
        if (selectSettings(store.getState()).readAloud && !screenReader.isEnabled()) playScript(script, false);
        else narrator.stop();
      },
      stop: narrator.stop,
    };
  }, [narrator, screenReader, store]);
}
