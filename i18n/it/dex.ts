import type * as english from '@/i18n/en/dex';

export const lid: typeof english.lid = {
  open: 'Tocca per aprire',
};

export const dex: typeof english.dex = {
  number: 'N. {{number}}',
  entryLabel: 'Numero {{number}}, {{name}}',
  readout: 'Numero {{number}}',
  outOfRange: 'Scegli un numero da 1 a {{max}}',
  ok: 'OK',
  delete: 'Cancella cifra',
  next: 'Voce successiva',
  previous: 'Voce precedente',
  read: 'Leggi ad alta voce',
  stopReading: 'Interrompi la lettura',
  scan: 'Scansiona',
  lens: 'Lente: scansiona con la fotocamera',
  search: 'Cerca per nome',
  data: 'Dati',
  dataHint: 'Apre statistiche, mosse e altro',
};

export const menu: typeof english.menu = {
  title: 'Menu',
  browse: 'Sfoglia tutti',
  quiz: 'Quiz',
  clues: 'Chi è?',
  tracker: 'Catture',
  trophies: 'Trofei',
  team: 'Squadra',
  favourites: 'Preferiti',
  settings: 'Impostazioni',
};

export const search: typeof english.search = {
  title: 'Cerca',
  placeholder: 'Nome o numero',
  clear: 'Cancella la ricerca',
  promptTitle: 'Chi stai cercando?',
  promptMessage: 'Scrivi un nome o un numero. Non serve che sia esatto.',
  noMatchTitle: 'Nessun risultato',
  noMatchMessage: 'Prova con le prime lettere del nome o con il suo numero.',
};

export const browse: typeof english.browse = {
  type: 'Tipo',
  region: 'Regione',
  allTypes: 'Tutti i tipi',
  allRegions: 'Tutte le regioni',
  count_one: '{{formattedCount}} voce',
  count_other: '{{formattedCount}} voci',
  emptyMessage: 'Nessuno corrisponde a tutti questi filtri.',
  clearFilters: 'Rimuovi i filtri',
};

export const speech: typeof english.speech = {
  englishFallback: 'Questo telefono non ha una voce italiana, quindi il Dex legge in inglese.',
  noVoice: 'Nessuna voce disponibile. Aggiungine una nelle impostazioni di sintesi vocale del telefono.',
  female: 'femmina',
  male: 'maschio',
  minus: 'meno',
  mister: 'Mister',
  junior: 'Junior',
  metres_one: 'un metro',
  metres_other: '{{amount}} metri',
  kilograms_one: 'un chilo',
  kilograms_other: '{{amount}} chili',
  feet_one: 'un piede',
  feet_other: '{{amount}} piedi',
  inches_one: 'un pollice',
  inches_other: '{{amount}} pollici',
  pounds_one: 'una libbra',
  pounds_other: '{{amount}} libbre',
};
