import type { Speaker, SpeakerVoice, SpeechParameters } from '@/services/speaker';
import { speakUtterance, type UtteranceOutcome } from '@/services/utterance';
import { rankVoices } from '@/services/voiceSelection';
import type { Language } from '@/types/creature';
import type { Voice } from '@/types/settings';

/** Returns the utterances to speak. It is called with English when the requested language has no voice. */
export type SpeechScript = (language: Language) => string[];

export interface NarratorState {
  isSpeaking: boolean;
  /** The index in the script of the utterance being spoken; null while silent. */
  utteranceIndex: number | null;
  /** The offset of the spoken word in that utterance; null without boundaries and under the English fallback. */
  characterIndex: number | null;
  /** Increases on every word boundary and every timed pulse. */
  pulseCount: number;
}

export type NarratorNotice = 'englishFallback' | 'noVoice';

export interface NarrationRequest {
  script: SpeechScript;
  language: Language;
  voice: Voice;
  /** True when the user pressed a key to hear it, which repeats the `noVoice` notice. */
  isExplicit: boolean;
}

export interface Narrator {
  /** Replaces any narration in progress. Returns a function that stops this narration, but not a later one. */
  play: (request: NarrationRequest) => () => void;
  stop: () => void;
  getState: () => NarratorState;
  subscribe: (listener: () => void) => () => void;
}

/** A listed voice can lack its data, so a second one is tried before the English fallback. */
const VOICE_ATTEMPT_COUNT = 2;

const SILENT_STATE = { isSpeaking: false, utteranceIndex: null, characterIndex: null } as const;

export function createNarrator(speaker: Speaker, onNotice: (notice: NarratorNotice) => void): Narrator {
  const listeners = new Set<() => void>();
  const shownNotices = new Set<NarratorNotice>();
  let state: NarratorState = { ...SILENT_STATE, pulseCount: 0 };
  let activeController: AbortController | null = null;
  let voices: SpeakerVoice[] = [];

  function updateState(changes: Partial<NarratorState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function reportNotice(notice: NarratorNotice, shouldRepeat: boolean): void {
    if (shouldRepeat || !shownNotices.has(notice)) onNotice(notice);
    shownNotices.add(notice);
  }

  /** An engine that failed to initialise rejects `stop`; it has nothing to stop. */
  function stopEngine(): Promise<void> {
    return speaker.stop().catch(() => undefined);
  }

  async function getAttempts({ language, voice }: NarrationRequest): Promise<SpeechParameters[]> {
    // The list is read again while the language is missing, because the user may install its voice meanwhile.
    if (rankVoices(voices, language, voice).length === 0) voices = await speaker.getVoices();
    return [...new Set<Language>([language, 'en'])].flatMap((candidateLanguage) =>
      rankVoices(voices, candidateLanguage, voice).slice(0, VOICE_ATTEMPT_COUNT),
    );
  }

  async function speakScript(
    request: NarrationRequest,
    parameters: SpeechParameters,
    signal: AbortSignal,
  ): Promise<UtteranceOutcome> {
    const isFallback = parameters.language !== request.language;
    if (isFallback) reportNotice('englishFallback', false);
    for (const [utteranceIndex, text] of request.script(parameters.language).entries()) {
      if (signal.aborted) return 'aborted';
      updateState({ utteranceIndex, characterIndex: null });
      const outcome = await speakUtterance(speaker, text, parameters, {
        signal,
        onWord: (characterIndex) =>
          updateState({ characterIndex: isFallback ? null : characterIndex, pulseCount: state.pulseCount + 1 }),
      });
      if (outcome !== 'ended') return outcome;
    }
    return 'ended';
  }

  async function runNarration(request: NarrationRequest, signal: AbortSignal): Promise<UtteranceOutcome> {
    for (const parameters of await getAttempts(request)) {
      // `speak` queues behind the previous utterance, and a superseded request must not stop its successor.
      if (!signal.aborted) await stopEngine();
      if (signal.aborted) return 'aborted';
      const outcome = await speakScript(request, parameters, signal);
      if (outcome !== 'failed') return outcome;
      // The voice may have been uninstalled since the list was read.
      voices = [];
    }
    return 'failed';
  }

  function stopNarration(): void {
    if (!activeController) return;
    activeController.abort();
    activeController = null;
    void stopEngine();
    updateState(SILENT_STATE);
  }

  function playNarration(request: NarrationRequest): () => void {
    stopNarration();
    const controller = new AbortController();
    activeController = controller;
    updateState({ isSpeaking: true });
    void runNarration(request, controller.signal).then((outcome) => {
      if (controller.signal.aborted) return;
      activeController = null;
      updateState(SILENT_STATE);
      if (outcome === 'failed') reportNotice('noVoice', request.isExplicit);
    });
    return () => {
      if (activeController === controller) stopNarration();
    };
  }

  return {
    play: playNarration,
    stop: stopNarration,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
