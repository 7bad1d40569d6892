import type { data as english } from '@/i18n/en/data';
import { encounterMethods } from '@/i18n/it/encounterMethods';
import { evolutionMethods } from '@/i18n/it/evolutionMethods';

export const data: typeof english = {
  title: 'Dati',
  levelAbbreviation: 'Liv.',
  tabs: {
    stats: 'Statistiche',
    abilities: 'Abilità',
    moves: 'Mosse',
    evolutions: 'Evoluzioni',
    matchups: 'Debolezze',
    locations: 'Luoghi',
  },
  stats: {
    names: {
      hp: 'PS',
      atk: 'Attacco',
      def: 'Difesa',
      spa: 'Att. Sp.',
      spd: 'Dif. Sp.',
      spe: 'Velocità',
    },
    total: 'Totale',
    height: 'Altezza',
    weight: 'Peso',
    origin: 'Visto per la prima volta in',
  },
  abilities: {
    hidden: 'Speciale',
    hiddenNote: 'Un’abilità speciale è rara: serve un incontro o uno strumento particolare.',
  },
  moves: {
    source: 'Apprese salendo di livello in {{game}}',
    level: 'Livello {{level}}',
    onEvolution: 'All’evoluzione',
    move: 'Mossa',
    power: 'Potenza',
    accuracy: 'Precisione',
    powerHeading: 'Pot.',
    accuracyHeading: 'Prec.',
    categories: {
      physical: 'Fisica',
      special: 'Speciale',
      status: 'Stato',
    },
  },
  evolutions: {
    noneTitle: '{{name}} non si evolve',
    noneMessage: 'Non ha stadi precedenti né successivi.',
    firstStage: 'Primo stadio',
    showMore_one: '{{count}} altro modo',
    showMore_other: 'Altri {{count}} modi',
    showFewer: 'Mostra meno',
  },
  matchups: {
    caption: 'Danni subiti da ogni tipo',
    groups: {
      weak: 'Debole contro',
      resistant: 'Resiste a',
      immune: 'Immune a',
      neutral: 'Danni normali',
    },
    footnote: 'Le abilità non sono considerate.',
  },
  locations: {
    count_one: '{{count}} luogo',
    count_other: '{{count}} luoghi',
    coverage: 'Include i giochi fino a Spada / Scudo.',
    noneTitle: 'Nessun dato sui luoghi',
    evolveHint: 'Puoi ottenerlo facendo evolvere {{name}}.',
    openEarlierStage: 'Vedi {{name}}',
  },
  encounterMethods,
  evolutionMethods,
};
