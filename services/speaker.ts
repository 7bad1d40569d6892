import type { Language } from '@/types/creature';

export interface SpeakerVoice {
  identifier: string;
  /** A language tag such as `es-ES` or `es`. */
  language: string;
  isEnhanced: boolean;
}

export interface SpeechParameters {
  language: Language;
  voiceIdentifier: string;
  pitch: number;
  rate: number;
}

/** Callbacks can arrive after `stop` or after the next `speak`, and an engine may never report boundaries. */
export interface SpeechCallbacks {
  onStart: () => void;
  onBoundary: (characterIndex: number) => void;
  onEnd: () => void;
  onError: () => void;
}

/** The device's text-to-speech engine. */
export interface Speaker {
  /** Resolves to an empty list when the engine is missing or fails to initialise. */
  getVoices(): Promise<SpeakerVoice[]>;
  speak(text: string, parameters: SpeechParameters, callbacks: SpeechCallbacks): void;
  stop(): Promise<void>;
}
