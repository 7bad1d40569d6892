import type { Speaker, SpeechParameters } from '@/services/speaker';

export const FALLBACK_PULSE_INTERVAL_MS = 250;

/** iOS reports no error for a voice that it cannot use: the utterance never starts. */
export const SPEECH_START_TIMEOUT_MS = 5000;

export type UtteranceOutcome = 'ended' | 'failed' | 'aborted';

export interface UtteranceOptions {
  signal: AbortSignal;
  /** `characterIndex` is null for a timed pulse, which replaces boundaries that the engine does not report. */
  onWord: (characterIndex: number | null) => void;
}

/** Speaks `text` once. Engine callbacks that arrive after the outcome is known are ignored. */
export function speakUtterance(
  speaker: Speaker,
  text: string,
  parameters: SpeechParameters,
  { signal, onWord }: UtteranceOptions,
): Promise<UtteranceOutcome> {
  return new Promise((resolve) => {
    let isSettled = false;
    let pulseTimer: ReturnType<typeof setInterval> | undefined;
    const startTimer = setTimeout(() => settleUtterance('failed'), SPEECH_START_TIMEOUT_MS);

    function clearTimers(): void {
      clearTimeout(startTimer);
      clearInterval(pulseTimer);
    }

    function settleUtterance(outcome: UtteranceOutcome): void {
      isSettled = true;
      clearTimers();
      signal.removeEventListener('abort', handleAbort);
      resolve(outcome);
    }

    function handleAbort(): void {
      settleUtterance('aborted');
    }

    signal.addEventListener('abort', handleAbort);
    speaker.speak(text, parameters, {
      onStart() {
        if (isSettled) return;
        clearTimers();
        pulseTimer = setInterval(() => onWord(null), FALLBACK_PULSE_INTERVAL_MS);
      },
      onBoundary(characterIndex) {
        if (isSettled) return;
        clearTimers();
        onWord(characterIndex);
      },
      onEnd: () => settleUtterance('ended'),
      onError: () => settleUtterance('failed'),
    });
  });
}
