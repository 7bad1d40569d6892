import * as Speech from 'expo-speech';

import type { Speaker, SpeakerVoice } from '@/services/speaker';

export const VOICE_LIST_TIMEOUT_MS = 5000;

/** The voice list never settles on an engine that does not finish initialising. */
function listVoices(): Promise<Speech.Voice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

export function createDeviceSpeaker(): Speaker {
  return {
    async getVoices(): Promise<SpeakerVoice[]> {
      return (await listVoices()).map(({ identifier, language, quality }) => ({
        identifier,
        language,
        isEnhanced: quality === Speech.VoiceQuality.Enhanced,
      }));
    },
    speak(text, { language, voiceIdentifier, pitch, rate }, { onStart, onBoundary, onEnd, onError }) {
      Speech.speak(text, {
        // Android reads the whole tag as the language subtag, so it gets no region.
        language,
        voice: voiceIdentifier,
        pitch,
        rate,
        // On iOS, the application's audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onStart,
        onBoundary: ({ charIndex }: { charIndex: number }) => onBoundary(charIndex),
        onDone: onEnd,
        onStopped: onEnd,
        onError,
      });
    },
    stop: () => Speech.stop(),
  };
}
