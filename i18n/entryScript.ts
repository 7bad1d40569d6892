import { getCreature } from '@/catalog/creatures';
import { getEntryText } from '@/catalog/entryText';
import { getSpokenText } from '@/i18n/spokenText';
import type { Language } from '@/types/creature';

/** The description is an utterance of its own, so that word boundaries map onto the displayed text. */
export const DESCRIPTION_UTTERANCE_INDEX = 1;

/** Returns the utterances that read an entry: the name and category, then the description. */
export function getEntryUtterances(creatureId: number, language: Language): string[] {
  const { names, category } = getCreature(creatureId);
  return [`${names[language]}. ${category[language]}.`, getEntryText(creatureId, language)].map((text) =>
    getSpokenText(text, language),
  );
}
