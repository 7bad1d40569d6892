import type * as english from '@/i18n/en/dex';

export const lid: typeof english.lid = {
  open: 'Toca para abrir',
};

export const dex: typeof english.dex = {
  number: 'N.º {{number}}',
  entryLabel: 'Número {{number}}, {{name}}',
  readout: 'Número {{number}}',
  outOfRange: 'Elige un número del 1 al {{max}}',
  ok: 'OK',
  delete: 'Borrar cifra',
  next: 'Entrada siguiente',
  previous: 'Entrada anterior',
  read: 'Leer en voz alta',
  stopReading: 'Dejar de leer',
  scan: 'Escanear',
  lens: 'Lente: escanear con la cámara',
  search: 'Buscar por nombre',
  data: 'Datos',
  dataHint: 'Abre características, movimientos y más',
};

export const menu: typeof english.menu = {
  title: 'Menú',
  browse: 'Ver todos',
  quiz: 'Quiz',
  clues: '¿Quién es?',
  tracker: 'Capturas',
  trophies: 'Trofeos',
  team: 'Equipo',
  favourites: 'Favoritos',
  settings: 'Ajustes',
};

export const search: typeof english.search = {
  title: 'Buscar',
  placeholder: 'Nombre o número',
  clear: 'Borrar búsqueda',
  promptTitle: '¿A quién buscas?',
  promptMessage: 'Escribe un nombre o un número. No hace falta que sea exacto.',
  noMatchTitle: 'Sin resultados',
  noMatchMessage: 'Prueba con las primeras letras del nombre o con su número.',
};

export const browse: typeof english.browse = {
  type: 'Tipo',
  region: 'Región',
  allTypes: 'Todos los tipos',
  allRegions: 'Todas las regiones',
  count_one: '{{formattedCount}} entrada',
  count_other: '{{formattedCount}} entradas',
  emptyMessage: 'Nadie cumple todos esos filtros.',
  clearFilters: 'Quitar filtros',
};

export const speech: typeof english.speech = {
  englishFallback: 'Este móvil no tiene voz en español, así que la Dex lee en inglés.',
  noVoice: 'No hay ninguna voz disponible. Añade una en los ajustes de texto a voz del móvil.',
  female: 'hembra',
  male: 'macho',
  minus: 'menos',
  mister: 'Míster',
  junior: 'Júnior',
  metres_one: 'un metro',
  metres_other: '{{amount}} metros',
  kilograms_one: 'un kilo',
  kilograms_other: '{{amount}} kilos',
  feet_one: 'un pie',
  feet_other: '{{amount}} pies',
  inches_one: 'una pulgada',
  inches_other: '{{amount}} pulgadas',
  pounds_one: 'una libra',
  pounds_other: '{{amount}} libras',
};
