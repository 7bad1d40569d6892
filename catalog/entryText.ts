import type { Language } from '@/types/creature';

import { getCreatureRow } from './creatures';

const ENTRY_LOADERS: Record<Language, () => string[]> = {
  en: () => require('../assets/generated/text/entries.en.json') as string[],
  es: () => require('../assets/generated/text/entries.es.json') as string[],
  it: () => require('../assets/generated/text/entries.it.json') as string[],
};

/** Returns the entry text on one line. Only the file of `language` is evaluated. */
export function getEntryText(id: number, language: Language): string {
  return getCreatureRow(ENTRY_LOADERS[language](), id);
}
