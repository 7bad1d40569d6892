import { getFixedT } from 'i18next';

import { getAllCreatures, getCreature } from '@/catalog/creatures';
import {
  buildAbilities,
  buildEvolutions,
  buildLocations,
  buildMatchups,
  buildMoves,
  buildStats,
} from '@/domain/dataTabs';
import { DISPLAY_TEXT_PATTERN } from '@/test/catalog/displayText';
import { LANGUAGES } from '@/types/creature';

/** Fields that hold identifiers and are never displayed. */
const IDENTIFIER_FIELDS = ['type', 'category', 'gameSlug'];
/** A whole-string slug, an untranslated key, an unfilled placeholder, or a stringified non-string. */
const RAW_VALUE_PATTERN = /^[a-z0-9-]+$|\bdata\.\w|\{\{|\bundefined\b|\bnull\b|\bNaN\b|\[object/;

const englishT = getFixedT('en');

function listTexts(content: unknown): string[] {
  if (typeof content === 'string') return [content];
  if (typeof content !== 'object' || content === null) return [];
  return Object.entries(content).flatMap(([field, value]) =>
    IDENTIFIER_FIELDS.includes(field) ? [] : listTexts(value),
  );
}

describe.each(LANGUAGES)('tab content in "%s"', (language) => {
  const t = getFixedT(language);

  it.each([
    ['Stats', 1025, (creature) => buildStats(creature, t)],
    ['Abilities', 1025, (creature) => buildAbilities(creature, language)],
    ['Moves', 1025, (creature) => buildMoves(creature, language, t).moves],
    ['Evolutions', 1025, (creature) => buildEvolutions(creature, language, t)],
    ['Matchups', 1025, (creature) => buildMatchups(creature, t)],
    ['Where to find', 847, (creature) => buildLocations(creature, language, t)],
  ])('builds %s for %i creatures with no blank, slug or missing translation', (_, expectedCount, buildContent) => {
    const textsByCreature = getAllCreatures().map((creature) => listTexts(buildContent(creature)));
    const texts = [...new Set(textsByCreature.flat())];

    expect(textsByCreature.filter(({ length }) => length > 0)).toHaveLength(expectedCount);
    expect(texts.filter((text) => !DISPLAY_TEXT_PATTERN.test(text) || RAW_VALUE_PATTERN.test(text))).toEqual([]);
  });
});

it('groups matchups by effect, strongest first', () => {
  const groups = buildMatchups(getCreature(6), englishT);
  expect(groups.map(({ title, matchups }) => [title, matchups.map((matchup) => matchup.multiplier)])).toEqual([
    ['Weak to', [4, 2, 2]],
    ['Resists', [0.25, 0.25, 0.5, 0.5, 0.5, 0.5]],
    ['Immune to', [0]],
    ['Normal damage', Array(8).fill(1)],
  ]);
});

it('omits a matchup group without types', () => {
  expect(buildMatchups(getCreature(25), englishT).map((group) => group.title)).not.toContain('Immune to');
});

it('keeps the English name of an untranslated location and translates its method', () => {
  const red = buildLocations(getCreature(150), 'es', getFixedT('es')).find((game) => game.gameSlug === 'red');
  expect(red).toMatchObject({
    name: 'Rojo',
    locationCountText: '1 lugar',
    locations: [{ name: 'Cerulean Cave', encounters: [{ method: 'Espera en un punto fijo', levels: 'Nv. 70' }] }],
  });
});
