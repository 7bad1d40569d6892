import type { Language, LocalizedText } from '@/types/creature';

import { type AbilityTable, getRow, unpackText } from './schema';

function getAbilityRow(slug: string): AbilityTable[string] {
  return getRow(require('./data/abilities.json') as AbilityTable, slug, 'abilities');
}

export function getAbilityName(slug: string, language: Language): string {
  const [, names] = getAbilityRow(slug);
  return unpackText(names)[language];
}

export function getAbilityDescription(slug: string, language: Language): string {
  const [id] = getAbilityRow(slug);
  const descriptions = require('../assets/generated/text/abilities.json') as Record<number, LocalizedText>;
  return getRow(descriptions, id, 'ability descriptions')[language];
}
