import type { LocalizedText } from './creature';

export const ENCOUNTER_METHODS = [
  'walk',
  'grass-spots',
  'cave-spots',
  'bridge-spots',
  'dark-grass',
  'yellow-flowers',
  'purple-flowers',
  'red-flowers',
  'rough-terrain',
  'old-rod',
  'good-rod',
  'super-rod',
  'super-rod-spots',
  'surf',
  'surf-spots',
  'rock-smash',
  'headbutt',
  'gift',
  'gift-egg',
  'static',
  'pokeflute',
  'headbutt-low',
  'headbutt-normal',
  'headbutt-high',
  'squirt-bottle',
  'wailmer-pail',
  'seaweed',
  'roaming-grass',
  'roaming-water',
  'devon-scope',
  'feebas-tile-fishing',
  'island-scan',
  'sos',
  'bubbling-spots',
  'berry-trees',
  'npc-trade',
  'sos-from-bubbling-spot',
  'overworld',
  'overworld-water',
  'overworld-flying',
  'overworld-special',
  'overworld-flying-special',
  'overworld-water-special',
  'horde',
  'colosseum-bonus-disc-us',
  'colosseum-bonus-disc-jpn',
  'pokemon-channel-pal',
  'pokemon-ranger',
  'snag',
  'snag-rematch',
  'pokespot',
  'hidden-grotto',
  'honey-tree',
  'overworld-dirt',
  'wanderer',
  'wanderer-water',
  'chase-water',
  'dynamax-adventure',
  'max-raid',
  'trash-can-ambush',
  'rustling-bush-ambush',
  'ceiling-ambush',
  'ground-ambush',
  'sky-ambush',
] as const;
type EncounterMethod = (typeof ENCOUNTER_METHODS)[number];

export interface Encounter {
  readonly locationName: LocalizedText;
  readonly method: EncounterMethod;
  readonly minLevel: number;
  readonly maxLevel: number;
}

/** The encounters of one creature in a single game version, such as Red. */
export interface GameEncounters {
  readonly gameSlug: string;
  readonly gameName: LocalizedText;
  readonly encounters: readonly Encounter[];
}
