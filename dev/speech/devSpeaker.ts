import { createFakeSpeaker, type FakeSpeaker } from '@/dev/speech/fakeSpeaker';
import { createDeviceSpeaker } from '@/services/deviceSpeaker';
import type { Speaker, SpeakerVoice } from '@/services/speaker';
import { LANGUAGES, type Language } from '@/types/creature';

export const SPEAKER_MODES = ['automatic', 'timer', 'no boundaries', 'English only', 'no voices'] as const;
export type SpeakerMode = (typeof SPEAKER_MODES)[number];

export interface DevSpeaker extends Speaker {
  fake: FakeSpeaker;
  getMode(): SpeakerMode;
  setMode(mode: SpeakerMode): void;
}

const FAKE_LANGUAGES: Partial<Record<SpeakerMode, readonly Language[]>> = { 'English only': ['en'], 'no voices': [] };

/** In `automatic` mode, the device's engine once it has listed a voice; otherwise the fake. */
export function createDevSpeaker(): DevSpeaker {
  const device = createDeviceSpeaker();
  const fake = createFakeSpeaker();
  let mode: SpeakerMode = 'automatic';
  let deviceVoices: SpeakerVoice[] = [];
  void device.getVoices().then((voices) => (deviceVoices = voices));

  const getActiveSpeaker = (): Speaker => (mode === 'automatic' && deviceVoices.length > 0 ? device : fake);

  return {
    fake,
    getMode: () => mode,
    setMode(nextMode) {
      void getActiveSpeaker().stop();
      mode = nextMode;
      fake.options = { languages: FAKE_LANGUAGES[mode] ?? LANGUAGES, hasBoundaries: mode !== 'no boundaries' };
    },
    getVoices: () => getActiveSpeaker().getVoices(),
    speak: (...speakArguments) => getActiveSpeaker().speak(...speakArguments),
    stop: () => getActiveSpeaker().stop(),
  };
}
