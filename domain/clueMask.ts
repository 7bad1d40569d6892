import { getCreature } from '@/catalog/creatures';
import { getEvolutionFamilyIds } from '@/catalog/evolutions';
import { normalizeName } from '@/catalog/search';

/** Has the same length for every name, so that it does not hint at the name's length. */
export const NAME_MASK = '▮▮▮▮';

const WORD_CHARACTER = '[a-z0-9♀♂]';
const GENDER_SYMBOL = /[♀♂]/;

/** Removes case and accents and replaces every other symbol with a space. Offsets equal those of `text`. */
function foldText(text: string): string {
  return text.replace(/[^♀♂]/g, (character) => normalizeName(character)[0] ?? ' ');
}

/** Matches `name` in folded text, with or without its punctuation and gender symbol. */
function getNamePattern(name: string): string {
  return foldText(name.replace(GENDER_SYMBOL, '')).trim().replace(/ +/g, ' *');
}

/** Replaces each word of `text` that contains a name, in any language, from the evolution family of `creatureId`. */
export function maskFamilyNames(text: string, creatureId: number): string {
  const namePatterns = getEvolutionFamilyIds(creatureId)
    .flatMap((id) => Object.values(getCreature(id).names))
    // The first matching alternative wins, so "Porygon-Z" must precede "Porygon".
    .sort((first, second) => second.length - first.length)
    .map(getNamePattern);
  const wordPattern = new RegExp(`${WORD_CHARACTER}*?(?:${namePatterns.join('|')})${WORD_CHARACTER}*`, 'g');
  return [...foldText(text).matchAll(wordPattern)].reduceRight(
    (maskedText, { 0: word, index }) => maskedText.slice(0, index) + NAME_MASK + maskedText.slice(index + word.length),
    text,
  );
}
