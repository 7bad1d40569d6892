export const lid = {
  open: 'Tap to open',
};

export const dex = {
  number: 'No. {{number}}',
  entryLabel: 'Number {{number}}, {{name}}',
  readout: 'Number {{number}}',
  outOfRange: 'Pick a number from 1 to {{max}}',
  ok: 'OK',
  delete: 'Delete digit',
  next: 'Next entry',
  previous: 'Previous entry',
  read: 'Read aloud',
  stopReading: 'Stop reading',
  scan: 'Scan',
  lens: 'Lens: scan with the camera',
  search: 'Search by name',
  data: 'Data',
  dataHint: 'Opens stats, moves and more',
};

export const menu = {
  title: 'Menu',
  browse: 'Browse all',
  quiz: 'Quiz',
  clues: 'Who is it?',
  tracker: 'Dex tracker',
  trophies: 'Trophies',
  team: 'Team',
  favourites: 'Favourites',
  settings: 'Settings',
};

export const search = {
  title: 'Search',
  placeholder: 'Name or number',
  clear: 'Clear search',
  promptTitle: 'Who are you looking for?',
  promptMessage: 'Type a name or a number. Close spelling is fine.',
  noMatchTitle: 'No match',
  noMatchMessage: 'Try the first few letters of the name, or its number.',
};

export const browse = {
  type: 'Type',
  region: 'Region',
  allTypes: 'All types',
  allRegions: 'All regions',
  count_one: '{{formattedCount}} entry',
  count_other: '{{formattedCount}} entries',
  emptyMessage: 'Nobody fits all of those filters.',
  clearFilters: 'Clear filters',
};

export const speech = {
  englishFallback: 'This phone has no voice for your language, so the Dex reads in English.',
  noVoice: 'No voice is available. Add one in your phone’s text-to-speech settings.',
  female: 'female',
  male: 'male',
  minus: 'minus',
  mister: 'Mister',
  junior: 'Junior',
  metres_one: '1 metre',
  metres_other: '{{amount}} metres',
  kilograms_one: '1 kilogram',
  kilograms_other: '{{amount}} kilograms',
  feet_one: '1 foot',
  feet_other: '{{amount}} feet',
  inches_one: '1 inch',
  inches_other: '{{amount}} inches',
  pounds_one: '1 pound',
  pounds_other: '{{amount}} pounds',
};
