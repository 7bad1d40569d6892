import { LANGUAGES, type LocalizedText } from '@/types/creature';

import {
  findLanguage,
  groupBy,
  isCompleteText,
  type PartialText,
  readTable,
  readVersionGroupOrder,
  readVersionOrder,
} from '../data/tables';
import { cleanGameText } from './cleanText';

/** The text of one creature or ability in one game. */
export interface GameText {
  id: string;
  releaseOrder: number;
  text: PartialText;
}

export const ENTRY_TABLE = 'pokemon_species_flavor_text';
export const ABILITY_TABLE = 'ability_flavor_text';

function readGameTexts<Column extends string>(
  csvDirectory: string,
  tableName: string,
  [idColumn, gameColumn]: [Column, Column],
  gameOrder: Record<string, number>,
): GameText[] {
  const texts = new Map<string, GameText>();
  for (const row of readTable(csvDirectory, tableName, [idColumn, gameColumn, 'language_id', 'flavor_text'])) {
    const language = findLanguage(row.language_id);
    if (!language) continue;
    const key = `${row[idColumn]}/${row[gameColumn]}`;
    const gameText = texts.get(key) ?? { id: row[idColumn], releaseOrder: gameOrder[row[gameColumn]] ?? 0, text: {} };
    gameText.text[language] = cleanGameText(row.flavor_text);
    texts.set(key, gameText);
  }
  return [...texts.values()];
}

export function readEntryTexts(csvDirectory: string): GameText[] {
  return readGameTexts(csvDirectory, ENTRY_TABLE, ['species_id', 'version_id'], readVersionOrder(csvDirectory));
}

export function readAbilityTexts(csvDirectory: string): GameText[] {
  return readGameTexts(
    csvDirectory,
    ABILITY_TABLE,
    ['ability_id', 'version_group_id'],
    readVersionGroupOrder(csvDirectory),
  );
}

/** Removes each text that, in any language, another id also has. */
export function removeSharedTexts(texts: readonly GameText[]): GameText[] {
  const sharedTexts = new Set<GameText>();
  for (const language of LANGUAGES) {
    const groups = groupBy(
      texts.filter(({ text }) => text[language]),
      ({ text }) => text[language] ?? '',
    );
    for (const group of Object.values(groups)) {
      if (group.some(({ id }) => id !== group[0]?.id)) group.forEach((text) => sharedTexts.add(text));
    }
  }
  return texts.filter((text) => !sharedTexts.has(text));
}

/** Maps each id to its newest text that exists in all languages. Of paired games, the first version wins. */
export function selectNewestTexts(texts: readonly GameText[]): Record<string, LocalizedText> {
  const selected: Record<string, LocalizedText> = {};
  for (const { id, text } of [...texts].sort((first, second) => second.releaseOrder - first.releaseOrder)) {
    if (isCompleteText(text)) selected[id] ??= text;
  }
  return selected;
}
