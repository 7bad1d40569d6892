/** Names that the PokeAPI tables lack in at least one language. */
import type { LocalizedText, Region } from '@/types/creature';

export function createText(en: string, es = en, it = en): LocalizedText {
  return { en, es, it };
}

export const REGION_NAMES: Record<Region, LocalizedText> = {
  kanto: createText('Kanto'),
  johto: createText('Johto'),
  hoenn: createText('Hoenn'),
  sinnoh: createText('Sinnoh'),
  unova: createText('Unova', 'Teselia', 'Unima'),
  kalos: createText('Kalos'),
  alola: createText('Alola'),
  unknown: createText('Unknown region', 'Región desconocida', 'Regione ignota'),
  galar: createText('Galar'),
  hisui: createText('Hisui'),
  paldea: createText('Paldea'),
};

/** Keyed by version group slug; `go` has no version group. */
export const GAME_NAMES: Record<string, LocalizedText> = {
  go: createText('Pokémon GO'),
  champions: createText('Champions'),
  'lets-go-pikachu-lets-go-eevee': createText('Let’s Go, Pikachu! / Eevee!'),
};

export const JAPAN_NAME = createText('Japan', 'Japón', 'Giappone');

/** Keyed by location slug. */
export const LOCATION_NAMES: Record<string, LocalizedText> = {
  'hoenn-pokecenter': createText('Pokémon Center', 'Centro Pokémon', 'Centro Pokémon'),
  'kanto-pokecenter': createText('Pokémon Center', 'Centro Pokémon', 'Centro Pokémon'),
  'sinnoh-pokemart': createText('Poké Mart', 'Tienda Pokémon', 'Pokémon Market'),
  'johto-pokemart': createText('Poké Mart', 'Tienda Pokémon', 'Pokémon Market'),
  'mirage-island': createText('Mirage Island', 'Isla Espejismo', 'Isola Miraggio'),
  'kalos-berry-fields': createText('Berry Fields', 'Huerto de Bayas', 'Campo di Bacche'),
};

/** Keyed by form identifier. */
export const FORM_NAMES: Record<string, LocalizedText> = {
  hisui: createText('Hisuian Form', 'Forma de Hisui', 'Forma di Hisui'),
  paldea: createText('Paldean Form', 'Forma de Paldea', 'Forma di Paldea'),
  'own-tempo': createText('Own Tempo', 'Ritmo Propio', 'Mente Locale'),
  phony: createText('Phony Form', 'Forma Falsificada', 'Forma Contraffatta'),
  antique: createText('Antique Form', 'Forma Genuina', 'Forma Autentica'),
  'white-striped': createText('White-Striped Form', 'Forma Raya Blanca', 'Forma Lineabianca'),
  'family-of-three': createText('Family of Three', 'Familia de Tres', 'Trifamiglia'),
  'family-of-four': createText('Family of Four', 'Familia de Cuatro', 'Quadrifamiglia'),
  'two-segment': createText('Two-Segment Form', 'Forma Binodular', 'Forma Bimetamero'),
  'three-segment': createText('Three-Segment Form', 'Forma Trinodular', 'Forma Trimetamero'),
  'vanilla-cream': createText('Vanilla Cream', 'Crema de Vainilla', 'Lattevaniglia'),
  'ruby-cream': createText('Ruby Cream', 'Crema Rosa', 'Latterosa'),
  'matcha-cream': createText('Matcha Cream', 'Crema de Té', 'Lattematcha'),
  'mint-cream': createText('Mint Cream', 'Crema de Menta', 'Lattementa'),
  'lemon-cream': createText('Lemon Cream', 'Crema de Limón', 'Lattelimone'),
  'salted-cream': createText('Salted Cream', 'Crema Salada', 'Lattesale'),
  'ruby-swirl': createText('Ruby Swirl', 'Mezcla Rosa', 'Rosamix'),
  'caramel-swirl': createText('Caramel Swirl', 'Mezcla Caramelo', 'Caramelmix'),
  'rainbow-swirl': createText('Rainbow Swirl', 'Tres Sabores', 'Triplomix'),
};

/** Stands for the seven Sweet items, which change only Alcremie's decoration. */
export const ANY_SWEET_NAME = createText('any Sweet', 'cualquier Confite', 'un Bonbon qualsiasi');
