// Hermes has no Intl.PluralRules, and i18next reads it during initialisation.
import 'intl-pluralrules';

import { use as addPlugin } from 'i18next';
import { getI18n, initReactI18next } from 'react-i18next';

import { en } from '@/i18n/en';
import { es } from '@/i18n/es';
import { it } from '@/i18n/it';

void addPlugin(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es }, it: { translation: it } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

/** Instances that share the resources and never change language. The default instance follows the setting. */
export const i18nByLanguage = {
  en: getI18n().cloneInstance({ lng: 'en' }),
  es: getI18n().cloneInstance({ lng: 'es' }),
  it: getI18n().cloneInstance({ lng: 'it' }),
};
