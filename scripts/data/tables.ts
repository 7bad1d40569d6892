import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { type Language, LANGUAGES, type LocalizedText } from '@/types/creature';

/** PokeAPI language ids. Id 14 is a second Spanish (es-419) and is not used. */
const LANGUAGE_BY_ID: Partial<Record<string, Language>> = { 9: 'en', 7: 'es', 8: 'it' };

export type PartialText = Partial<Record<Language, string>>;

/** Reads `<csvDirectory>/<tableName>.csv`. Throws when one of `requiredColumns` is absent from its header. */
export function readTable<Column extends string>(
  csvDirectory: string,
  tableName: string,
  requiredColumns: readonly Column[],
): Record<Column, string>[] {
  const filePath = path.join(csvDirectory, `${tableName}.csv`);
  return parse<Record<string, string>>(readFileSync(filePath), {
    bom: true,
    columns: (header: string[]) => {
      const missingColumn = requiredColumns.find((column) => !header.includes(column));
      if (missingColumn) throw new Error(`${filePath} has no column "${missingColumn}".`);
      return header;
    },
  });
}

/** Maps the `id` column of a table to its `identifier` column. */
export function readSlugs(csvDirectory: string, tableName: string): Record<string, string> {
  return Object.fromEntries(
    readTable(csvDirectory, tableName, ['id', 'identifier']).map((row) => [row.id, row.identifier]),
  );
}

export function findLanguage(languageId: string): Language | undefined {
  return LANGUAGE_BY_ID[languageId];
}

/** Maps `keyColumn` of a translation table to the non-empty values of `textColumn` in each language. */
export function readTranslations<Column extends string>(
  csvDirectory: string,
  tableName: string,
  keyColumn: Column,
  textColumn: Column,
): Record<string, PartialText> {
  const translations: Record<string, PartialText> = {};
  for (const row of readTable(csvDirectory, tableName, [keyColumn, textColumn, 'local_language_id'])) {
    const language = findLanguage(row.local_language_id);
    const key: string = row[keyColumn];
    if (language && row[textColumn]) (translations[key] ??= {})[language] = row[textColumn].trim();
  }
  return translations;
}

export function isCompleteText(text: PartialText | undefined): text is LocalizedText {
  return LANGUAGES.every((language) => text?.[language]);
}

/** Returns `text`. Throws an error that names `subject` when a language is missing. */
export function requireCompleteText(text: PartialText | undefined, subject: string): LocalizedText {
  if (!isCompleteText(text)) throw new Error(`Missing translation of ${subject}: ${JSON.stringify(text)}.`);
  return mapLanguages((language) => text[language]);
}

export function mapLanguages(getText: (language: Language) => string): LocalizedText {
  return { en: getText('en'), es: getText('es'), it: getText('it') };
}

/** Returns `value` narrowed to a member of `allowedValues`. Throws when the source has a value that the app lacks. */
export function requireMember<Member extends string>(
  allowedValues: readonly Member[],
  value: string | undefined,
): Member {
  const member = allowedValues.find((allowedValue) => allowedValue === value);
  if (member === undefined) throw new Error(`Value "${String(value)}" is not one of: ${allowedValues.join(', ')}.`);
  return member;
}

export function groupBy<Item>(items: Iterable<Item>, getKey: (item: Item) => string): Record<string, Item[]> {
  const groups: Record<string, Item[]> = {};
  for (const item of items) (groups[getKey(item)] ??= []).push(item);
  return groups;
}

/** Maps each version group id to its position in release order, which differs from id order. */
export function readVersionGroupOrder(csvDirectory: string): Record<string, number> {
  return Object.fromEntries(
    readTable(csvDirectory, 'version_groups', ['id', 'order']).map((row) => [row.id, Number(row.order)]),
  );
}

/** Maps each version id to the position of its version group in release order. */
export function readVersionOrder(csvDirectory: string): Record<string, number> {
  const groupOrder = readVersionGroupOrder(csvDirectory);
  const versions = readTable(csvDirectory, 'versions', ['id', 'version_group_id']);
  return Object.fromEntries(versions.map((row) => [row.id, groupOrder[row.version_group_id] ?? 0]));
}
