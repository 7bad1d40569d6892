import type { data as english } from '@/i18n/en/data';
import { encounterMethods } from '@/i18n/es/encounterMethods';
import { evolutionMethods } from '@/i18n/es/evolutionMethods';

export const data: typeof english = {
  title: 'Datos',
  levelAbbreviation: 'Nv.',
  tabs: {
    stats: 'Estadísticas',
    abilities: 'Habilidades',
    moves: 'Movimientos',
    evolutions: 'Evoluciones',
    matchups: 'Debilidades',
    locations: 'Dónde está',
  },
  stats: {
    names: {
      hp: 'PS',
      atk: 'Ataque',
      def: 'Defensa',
      spa: 'At. Esp.',
      spd: 'Def. Esp.',
      spe: 'Velocidad',
    },
    total: 'Total',
    height: 'Altura',
    weight: 'Peso',
    origin: 'Visto por primera vez en',
  },
  abilities: {
    hidden: 'Oculta',
    hiddenNote: 'Una habilidad oculta es rara: hace falta un encuentro o un objeto especial.',
  },
  moves: {
    source: 'Aprendidos por nivel en {{game}}',
    level: 'Nivel {{level}}',
    onEvolution: 'Al evolucionar',
    move: 'Movimiento',
    power: 'Potencia',
    accuracy: 'Precisión',
    powerHeading: 'Pot.',
    accuracyHeading: 'Prec.',
    categories: {
      physical: 'Físico',
      special: 'Especial',
      status: 'Estado',
    },
  },
  evolutions: {
    noneTitle: '{{name}} no evoluciona',
    noneMessage: 'No tiene etapas anteriores ni posteriores.',
    firstStage: 'Primera etapa',
    showMore_one: '{{count}} manera más',
    showMore_other: '{{count}} maneras más',
    showFewer: 'Mostrar menos',
  },
  matchups: {
    caption: 'Daño recibido de cada tipo',
    groups: {
      weak: 'Débil contra',
      resistant: 'Resiste',
      immune: 'Inmune a',
      neutral: 'Daño normal',
    },
    footnote: 'No se tienen en cuenta las habilidades.',
  },
  locations: {
    count_one: '{{count}} lugar',
    count_other: '{{count}} lugares',
    coverage: 'Incluye los juegos hasta Espada / Escudo.',
    noneTitle: 'Sin datos de ubicación',
    evolveHint: 'Puedes conseguirlo evolucionando a {{name}}.',
    openEarlierStage: 'Ver a {{name}}',
  },
  encounterMethods,
  evolutionMethods,
};
