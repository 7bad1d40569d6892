import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import abilityData from '@/catalog/data/abilities.json';
import { LANGUAGES, type LocalizedText } from '@/types/creature';

import { CREATURE_IDS } from '../data/creatureIds';
import { isCompleteText, type PartialText } from '../data/tables';
import { getCsvDirectory } from './checkout';
import {
  ABILITY_TABLE,
  ENTRY_TABLE,
  readAbilityTexts,
  readEntryTexts,
  removeSharedTexts,
  selectNewestTexts,
} from './gameText';
import { getPackagePath, PROJECT_ROOT } from './paths';
import { type BuildStep, formatCoverage } from './step';

interface TextKind {
  tableName: string;
  ownTextPath: string;
  ids: readonly number[];
  readGameTexts: (csvDirectory: string) => Record<string, LocalizedText>;
}

interface TextSource {
  name: string;
  filePath: string;
  readTexts: () => Record<string, PartialText>;
}

export const PACKAGE_CSV_DIRECTORY = getPackagePath('pokedex', 'data/csv');

const ENTRIES: TextKind = {
  tableName: ENTRY_TABLE,
  ownTextPath: path.join(PROJECT_ROOT, 'catalog/text/entries.json'),
  ids: CREATURE_IDS,
  readGameTexts: (csvDirectory) => selectNewestTexts(removeSharedTexts(readEntryTexts(csvDirectory))),
};

const ABILITIES: TextKind = {
  tableName: ABILITY_TABLE,
  ownTextPath: path.join(PROJECT_ROOT, 'catalog/text/abilities.json'),
  ids: Object.values(abilityData).map(([id]) => Number(id)),
  readGameTexts: (csvDirectory) => selectNewestTexts(readAbilityTexts(csvDirectory)),
};

/** Lists the sources of `kind` that exist, in priority order. */
function listSources(kind: TextKind, checkoutDirectory: string): TextSource[] {
  const createCsvSource = (name: string, csvDirectory: string): TextSource => ({
    name,
    filePath: path.join(csvDirectory, `${kind.tableName}.csv`),
    readTexts: () => kind.readGameTexts(csvDirectory),
  });
  return [
    createCsvSource('checkout', getCsvDirectory(checkoutDirectory)),
    createCsvSource('pokedex', PACKAGE_CSV_DIRECTORY),
    {
      name: 'catalog/text',
      filePath: kind.ownTextPath,
      readTexts: () => JSON.parse(readFileSync(kind.ownTextPath, 'utf8')) as Record<string, PartialText>,
    },
  ].filter((source) => existsSync(source.filePath));
}

/** Takes each id's text from the first source that has it. Throws when no source has one. */
function collectTexts(
  kind: TextKind,
  checkoutDirectory: string,
): { texts: Record<number, LocalizedText>; coverage: string } {
  const texts: Record<number, LocalizedText> = {};
  const sourceNames: string[] = [];
  const listMissingIds = (): number[] => kind.ids.filter((id) => !(id in texts));
  for (const source of listSources(kind, checkoutDirectory)) {
    if (listMissingIds().length === 0) break;
    const sourceTexts = source.readTexts();
    for (const id of listMissingIds()) {
      const text = sourceTexts[id];
      if (!isCompleteText(text)) continue;
      texts[id] = text;
      sourceNames.push(source.name);
    }
  }
  if (listMissingIds().length > 0)
    throw new Error(`No source has ${kind.tableName} for ids: ${listMissingIds().join(', ')}.`);
  return { texts, coverage: formatCoverage(sourceNames, kind.ids.length) };
}

export function createTextStep(checkoutDirectory: string): BuildStep {
  return {
    directoryName: 'text',
    inputPaths: [
      path.join(PROJECT_ROOT, 'catalog/data/abilities.json'),
      ...[ENTRIES, ABILITIES].flatMap((kind) => listSources(kind, checkoutDirectory).map((source) => source.filePath)),
    ],
    writeFiles(directory) {
      const entries = collectTexts(ENTRIES, checkoutDirectory);
      const abilities = collectTexts(ABILITIES, checkoutDirectory);
      for (const language of LANGUAGES) {
        const texts = Object.values(entries.texts).map((text) => text[language]);
        writeFileSync(path.join(directory, `entries.${language}.json`), JSON.stringify(texts));
      }
      writeFileSync(path.join(directory, 'abilities.json'), JSON.stringify(abilities.texts));
      return `Entry text: ${entries.coverage}\nAbility text: ${abilities.coverage}`;
    },
  };
}
