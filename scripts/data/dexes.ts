import { type DexRow, getRow, packText } from '@/catalog/schema';
import type { LocalizedText } from '@/types/creature';

import { createText, REGION_NAMES } from './localNames';
import { groupBy, readTable } from './tables';

const MELEMELE = createText('Melemele', 'Melemele', 'Mele Mele');
const AKALA = createText('Akala');
const ULAULA = createText('Ula’ula', 'Ula-Ula', 'Ula Ula');
const PONI = createText('Poni');

/** One dex per regional list and game. The position is the dex id, which stored catches refer to: append only. */
const DEX_DEFINITIONS: readonly (readonly [slug: string, pokedexId: number, gameSlug: string, name: LocalizedText])[] =
  [
    ['kanto-rb', 2, 'red-blue', REGION_NAMES.kanto],
    ['kanto-yellow', 2, 'yellow', REGION_NAMES.kanto],
    ['johto-gs', 3, 'gold-silver', REGION_NAMES.johto],
    ['johto-crystal', 3, 'crystal', REGION_NAMES.johto],
    ['hoenn-rs', 4, 'ruby-sapphire', REGION_NAMES.hoenn],
    ['hoenn-emerald', 4, 'emerald', REGION_NAMES.hoenn],
    ['kanto-frlg', 2, 'firered-leafgreen', REGION_NAMES.kanto],
    ['sinnoh-dp', 5, 'diamond-pearl', REGION_NAMES.sinnoh],
    ['sinnoh-platinum', 6, 'platinum', REGION_NAMES.sinnoh],
    ['johto-hgss', 7, 'heartgold-soulsilver', REGION_NAMES.johto],
    ['unova-bw', 8, 'black-white', REGION_NAMES.unova],
    ['unova-b2w2', 9, 'black-2-white-2', REGION_NAMES.unova],
    ['kalos-central', 12, 'x-y', createText('Central Kalos', 'Kalos Centro', 'Kalos Centrale')],
    ['kalos-coastal', 13, 'x-y', createText('Coastal Kalos', 'Kalos Costa', 'Kalos Costiera')],
    ['kalos-mountain', 14, 'x-y', createText('Mountain Kalos', 'Kalos Montaña', 'Kalos Montana')],
    ['hoenn-oras', 15, 'omega-ruby-alpha-sapphire', REGION_NAMES.hoenn],
    ['alola-sm', 16, 'sun-moon', REGION_NAMES.alola],
    ['melemele-sm', 17, 'sun-moon', MELEMELE],
    ['akala-sm', 18, 'sun-moon', AKALA],
    ['ulaula-sm', 19, 'sun-moon', ULAULA],
    ['poni-sm', 20, 'sun-moon', PONI],
    ['alola-usum', 21, 'ultra-sun-ultra-moon', REGION_NAMES.alola],
    ['melemele-usum', 22, 'ultra-sun-ultra-moon', MELEMELE],
    ['akala-usum', 23, 'ultra-sun-ultra-moon', AKALA],
    ['ulaula-usum', 24, 'ultra-sun-ultra-moon', ULAULA],
    ['poni-usum', 25, 'ultra-sun-ultra-moon', PONI],
    ['kanto-lgpe', 26, 'lets-go-pikachu-lets-go-eevee', REGION_NAMES.kanto],
    ['galar', 27, 'sword-shield', REGION_NAMES.galar],
    [
      'isle-of-armor',
      28,
      'the-isle-of-armor',
      createText('Isle of Armor', 'Isla de la Armadura', 'Isola dell’Armatura'),
    ],
    ['crown-tundra', 29, 'the-crown-tundra', createText('Crown Tundra', 'Nieves de la Corona', 'Landa Corona')],
    ['sinnoh-bdsp', 5, 'brilliant-diamond-shining-pearl', REGION_NAMES.sinnoh],
    ['hisui', 30, 'legends-arceus', REGION_NAMES.hisui],
    ['paldea', 31, 'scarlet-violet', REGION_NAMES.paldea],
    ['kitakami', 32, 'the-teal-mask', createText('Kitakami', 'Noroteo', 'Nordivia')],
    ['blueberry', 33, 'the-indigo-disk', createText('Blueberry Academy', 'Academia Arándano', 'Istituto Mirtillo')],
    ['lumiose-city', 34, 'legends-za', createText('Lumiose City', 'Ciudad Luminalia', 'Luminopoli')],
    [
      'hyperspace',
      35,
      'mega-dimension',
      createText('Hyperspace Lumiose', 'Luminalia Dimensional', 'Luminopoli Dimensionale'),
    ],
  ];

export function compileDexes(csvDirectory: string): DexRow[] {
  const rows = readTable(csvDirectory, 'pokemon_dex_numbers', ['species_id', 'pokedex_id', 'pokedex_number']);
  rows.sort((first, second) => Number(first.pokedex_number) - Number(second.pokedex_number));
  const rowsByPokedex = groupBy(rows, (row) => row.pokedex_id);

  return DEX_DEFINITIONS.map(([slug, pokedexId, gameSlug, name]) => {
    const entries = getRow(rowsByPokedex, String(pokedexId), 'pokemon_dex_numbers');
    const firstNumber = Number(entries[0]?.pokedex_number);
    if (entries.some((entry, index) => Number(entry.pokedex_number) !== firstNumber + index)) {
      throw new Error(`The numbers of dex "${slug}" are not consecutive.`);
    }
    return [slug, packText(name), gameSlug, firstNumber, entries.map((entry) => Number(entry.species_id))];
  });
}
