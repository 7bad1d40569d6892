import { getFixedT } from 'i18next';

import { getAllCreatures, getCreature } from '@/catalog/creatures';
import { buildEvolutions, type StageContent } from '@/domain/dataTabs';
import { type Language, LANGUAGES } from '@/types/creature';

function buildTree(id: number, language: Language = 'en'): StageContent {
  return buildEvolutions(getCreature(id), language, getFixedT(language));
}

function listStages(stage: StageContent): StageContent[] {
  return [stage, ...stage.children.flatMap(listStages)];
}

function getMethods(id: number, language: Language = 'en'): StageContent['methods'] {
  return listStages(buildTree(id, language)).find((stage) => stage.creatureId === id)?.methods ?? [];
}

/** Maps each later stage in the tree of `id` to its standard methods. */
function getStandardMethods(id: number): Record<string, string[]> {
  const laterStages = listStages(buildTree(id)).slice(1);
  return Object.fromEntries(
    laterStages.map(({ name, methods }) => [
      name,
      methods.filter((method) => !method.games).map((method) => method.text),
    ]),
  );
}

it('gives Eevee eight branches, each with its own condition', () => {
  expect(getStandardMethods(133)).toEqual({
    Vaporeon: ['Use the Water Stone'],
    Jolteon: ['Use the Thunder Stone'],
    Flareon: ['Use the Fire Stone'],
    Espeon: ['Level up with high friendship, during the day'],
    Umbreon: ['Level up with high friendship, at night'],
    Leafeon: ['Use the Leaf Stone'],
    Glaceon: ['Use the Ice Stone'],
    Sylveon: ['Level up with high friendship, knowing a move of the Fairy type'],
  });
});

it('tells Tyrogue’s branches apart by Attack and Defense', () => {
  expect(getStandardMethods(236)).toEqual({
    Hitmonlee: ['Reach level 20 with Attack higher than Defense'],
    Hitmonchan: ['Reach level 20 with Attack lower than Defense'],
    Hitmontop: ['Reach level 20 with Attack equal to Defense'],
  });
});

it('states the chance of each of Wurmple’s branches', () => {
  expect(getStandardMethods(265)).toEqual({
    Silcoon: ['Reach level 7 (50% chance)'],
    Beautifly: ['Reach level 10'],
    Cascoon: ['Reach level 7 (50% chance)'],
    Dustox: ['Reach level 10'],
  });
});

it('explains how Nincada leaves a Shedinja', () => {
  expect(getStandardMethods(290)).toEqual({
    Ninjask: ['Reach level 20'],
    Shedinja: ['Appears beside the other evolution if you have a free party slot and a spare Poké Ball'],
  });
});

it('names the form that each of Meowth’s evolutions needs', () => {
  expect(getStandardMethods(52)).toEqual({
    Persian: ['Reach level 28', 'Level up with high friendship (Alolan Form only)'],
    Perrserker: ['Reach level 28 (Galarian Form only)'],
  });
});

it('reduces Alcremie’s 63 variants to one spin for each of the nine creams', () => {
  const methods = getStandardMethods(869).Alcremie;
  expect(methods).toHaveLength(9);
  expect(methods).toContain(
    'Spin clockwise for under 5 seconds, holding any Sweet, during the day (becomes Vanilla Cream)',
  );
});

it('shows no evolution between Phione and Manaphy', () => {
  expect([getStandardMethods(489), getStandardMethods(490)]).toEqual([{}, {}]);
});

it('names the games of a method that only they use', () => {
  expect(getMethods(65)).toEqual([{ text: 'Trade' }, { text: 'Use the Linking Cord', games: 'Legends: Arceus' }]);
});

it.each([
  [26, 'Use the Thunder Stone in Alola (becomes Alolan Form)'],
  [208, 'Trade holding Metal Coat'],
  [226, 'Level up with Remoraid in the party'],
  [350, 'Level up with high Beauty'],
  [416, 'Reach level 21 (females only)'],
  [424, 'Level up knowing Double Hit'],
  [470, 'Level up at Eterna Forest, near the special rock'],
  [589, 'Trade for Shelmet'],
  [675, 'Reach level 32 with a Pokémon of the Dark type in the party'],
  [687, 'Reach level 30 with the console upside down'],
  [700, 'Level up with high affection, knowing a move of the Fairy type'],
  [706, 'Reach level 50 in the rain'],
  [745, 'Reach level 25 at dusk (Own Tempo only; becomes Dusk Form)'],
  [849, expect.stringMatching(/^Reach level 30 with one of these natures: Hardy, .* \(becomes Amped Form\)$/)],
  [867, 'Lose at least 49 HP without fainting, then pass under an arch at Dusty Bowl (Galarian Form only)'],
  [899, 'Use Psyshield Bash 20 times in the agile style'],
  [901, 'Use the Peat Block under a full moon'],
  [923, 'Level up after walking 1,000 steps together'],
  [964, 'Reach level 38 while playing with a friend'],
])('describes a method of creature %i as %p', (id, expectedText) => {
  expect(getMethods(id).map((method) => method.text)).toContainEqual(expectedText);
});

it.each([666, 678])('states one method for creature %i, whose form does not change the method', (id) => {
  expect(getMethods(id)).toEqual([{ text: expect.stringMatching(/^Reach level \d+$/) }]);
});

it.each([
  ['es', 'Alcanzar el nivel 35 de noche (solo Forma de Galar)'],
  ['it', 'Raggiungere il livello 35 di notte (solo Forma di Galar)'],
] as const)('composes a method in "%s"', (language, expectedText) => {
  expect(getMethods(862, language)).toEqual([{ text: expectedText }]);
});

describe.each(LANGUAGES)('in "%s"', (language) => {
  const textsByCreature = getAllCreatures().map(({ id }) => getMethods(id, language).map((method) => method.text));

  it('has a method for each of the 484 later stages', () => {
    expect(textsByCreature.filter((texts) => texts.length > 0)).toHaveLength(484);
  });

  it('never reads as a bare "Level up"', () => {
    expect(textsByCreature.flat()).not.toContain(getFixedT(language)('data.evolutionMethods.triggers.level-up'));
  });

  it('never lists a method twice for one stage', () => {
    expect(textsByCreature.filter((texts) => new Set(texts).size < texts.length)).toEqual([]);
  });
});
