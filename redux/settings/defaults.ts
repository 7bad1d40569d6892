import { getLocales } from 'expo-localization';

import { LANGUAGES } from '@/types/creature';
import { FREE_CASE_COLOR, FREE_VOICE, type Settings } from '@/types/settings';

/** The first launch takes the device's most preferred supported language, and its measurement system. */
export function getDefaultSettings(): Settings {
  const locales = getLocales();
  const supportedLanguages = locales.flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode));
  return {
    lang: supportedLanguages[0] ?? 'en',
    units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    voice: FREE_VOICE,
    caseColor: FREE_CASE_COLOR,
    syncOn: false,
    readAloud: true,
    lastSeenId: 1,
  };
}
