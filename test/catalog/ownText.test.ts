import { existsSync } from 'node:fs';

import { getCreature } from '@/catalog/creatures';
import ownAbilities from '@/catalog/text/abilities.json';
import ownEntries from '@/catalog/text/entries.json';
import { getCsvDirectory, resolveCheckout } from '@/scripts/assets/checkout';
import { readAbilityTexts, readEntryTexts } from '@/scripts/assets/gameText';
import { PACKAGE_CSV_DIRECTORY } from '@/scripts/assets/text';
import { LANGUAGES } from '@/types/creature';

const RUN_LENGTH = 6;

const gameTexts = [getCsvDirectory(resolveCheckout({ shouldDownload: false })), PACKAGE_CSV_DIRECTORY]
  .filter((csvDirectory) => existsSync(csvDirectory))
  .flatMap((csvDirectory) => [...readEntryTexts(csvDirectory), ...readAbilityTexts(csvDirectory)]);

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function listWordRuns(text: string): string[] {
  const words = splitWords(text);
  return words.slice(RUN_LENGTH - 1).map((_, index) => words.slice(index, index + RUN_LENGTH).join(' '));
}

describe.each(LANGUAGES)('our own text in "%s"', (language) => {
  it('never names the creature that it describes', () => {
    const namingEntries = Object.entries(ownEntries).filter(([id, text]) => {
      const name = splitWords(getCreature(Number(id)).names[language]).join(' ');
      return ` ${splitWords(text[language]).join(' ')} `.includes(` ${name} `);
    });
    expect(namingEntries).toEqual([]);
  });

  it('shares no run of six words with the games’ text', () => {
    const gameRuns = new Set(gameTexts.flatMap(({ text }) => listWordRuns(text[language] ?? '')));
    const ownRuns = [...Object.values(ownEntries), ...Object.values(ownAbilities)].flatMap((text) =>
      listWordRuns(text[language]),
    );
    expect(gameRuns.size).toBeGreaterThan(0);
    expect(ownRuns.filter((run) => gameRuns.has(run))).toEqual([]);
  });
});
