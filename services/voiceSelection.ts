import type { SpeakerVoice, SpeechParameters } from '@/services/speaker';
import type { Language } from '@/types/creature';
import type { Voice } from '@/types/settings';

const PROSODY: Record<Voice, { pitch: number; rate: number }> = {
  classic: { pitch: 1.3, rate: 1.05 },
  clear: { pitch: 1, rate: 0.9 },
  robot: { pitch: 0.5, rate: 0.85 },
};

/** The regional variant that the entry text is written in. */
const PREFERRED_TAGS: Record<Language, string> = { en: 'en-us', es: 'es-es', it: 'it-it' };

function getLanguageTag(candidate: SpeakerVoice): string {
  return candidate.language.toLowerCase().replace('_', '-');
}

function scoreVoice(candidate: SpeakerVoice, language: Language, voice: Voice): number {
  const isEloquence = candidate.identifier.startsWith('com.apple.eloquence');
  // This family holds the novelty voices of iOS, some of which sing the text.
  const isNovelty = candidate.identifier.startsWith('com.apple.speech.synthesis');
  const isHighQuality = candidate.isEnhanced || candidate.identifier.includes('premium');
  let score = getLanguageTag(candidate) === PREFERRED_TAGS[language] ? 1 : 0;
  if (voice === 'clear' && isHighQuality) score += 2;
  if (isEloquence) score += voice === 'robot' ? 4 : -4;
  if (isNovelty) score -= 8;
  return score;
}

/** Returns the parameters of every offline engine voice for `language`, best match for `voice` first. */
export function rankVoices(candidates: readonly SpeakerVoice[], language: Language, voice: Voice): SpeechParameters[] {
  return candidates
    .filter((candidate) => getLanguageTag(candidate).split('-')[0] === language)
    .filter((candidate) => !candidate.identifier.endsWith('-network'))
    .sort((left, right) => scoreVoice(right, language, voice) - scoreVoice(left, language, voice))
    .map((candidate) => ({ language, voiceIdentifier: candidate.identifier, ...PROSODY[voice] }));
}
