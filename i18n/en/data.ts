import { encounterMethods } from '@/i18n/en/encounterMethods';
import { evolutionMethods } from '@/i18n/en/evolutionMethods';

export const data = {
  title: 'Data',
  levelAbbreviation: 'Lv.',
  tabs: {
    stats: 'Stats',
    abilities: 'Abilities',
    moves: 'Moves',
    evolutions: 'Evolutions',
    matchups: 'Matchups',
    locations: 'Where to find',
  },
  stats: {
    names: {
      hp: 'HP',
      atk: 'Attack',
      def: 'Defense',
      spa: 'Sp. Atk',
      spd: 'Sp. Def',
      spe: 'Speed',
    },
    total: 'Total',
    height: 'Height',
    weight: 'Weight',
    origin: 'First seen in',
  },
  abilities: {
    hidden: 'Hidden',
    hiddenNote: 'A hidden ability is rare: it takes a special encounter or item.',
  },
  moves: {
    source: 'Learned by levelling up in {{game}}',
    level: 'Level {{level}}',
    onEvolution: 'On evolution',
    move: 'Move',
    power: 'Power',
    accuracy: 'Accuracy',
    powerHeading: 'Power',
    accuracyHeading: 'Acc.',
    categories: {
      physical: 'Physical',
      special: 'Special',
      status: 'Status',
    },
  },
  evolutions: {
    noneTitle: '{{name}} does not evolve',
    noneMessage: 'It has no earlier or later stage.',
    firstStage: 'First stage',
    showMore_one: '{{count}} more way',
    showMore_other: '{{count}} more ways',
    showFewer: 'Show fewer',
  },
  matchups: {
    caption: 'Damage taken from each type',
    groups: {
      weak: 'Weak to',
      resistant: 'Resists',
      immune: 'Immune to',
      neutral: 'Normal damage',
    },
    footnote: 'Abilities are not counted.',
  },
  locations: {
    count_one: '{{count}} place',
    count_other: '{{count}} places',
    coverage: 'Covers the games up to Sword / Shield.',
    noneTitle: 'No location data',
    evolveHint: 'You can get it by evolving {{name}}.',
    openEarlierStage: 'See {{name}}',
  },
  encounterMethods,
  evolutionMethods,
};
