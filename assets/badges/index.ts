import { ALOLA_BADGE_ROWS } from '@/assets/badges/alola';
import { GALAR_BADGE_ROWS } from '@/assets/badges/galar';
import { HISUI_BADGE_ROWS } from '@/assets/badges/hisui';
import { HOENN_BADGE_ROWS } from '@/assets/badges/hoenn';
import { JOHTO_BADGE_ROWS } from '@/assets/badges/johto';
import { KALOS_BADGE_ROWS } from '@/assets/badges/kalos';
import { KANTO_BADGE_ROWS } from '@/assets/badges/kanto';
import { PALDEA_BADGE_ROWS } from '@/assets/badges/paldea';
import { BADGE_PALETTE } from '@/assets/badges/palette';
import { SINNOH_BADGE_ROWS } from '@/assets/badges/sinnoh';
import { UNOVA_BADGE_ROWS } from '@/assets/badges/unova';
import type { PixelArt } from '@/types/pixelArt';

export const PLUS_STAR_ART: PixelArt = {
  palette: BADGE_PALETTE,
  rows: [
    '........................',
    '...........##...........',
    '...#......#11#..........',
    '..#1#.....#1y#......#...',
    '.#1w1#...#11yy#....#1#..',
    '..#1#....#1wyy#...#1w1#.',
    '...#....#11wyyY#...#1#..',
    '........#1w1yyY#....#...',
    '.#######11w1yyyY#######.',
    '#111111111111yyyyyyyyyY#',
    '.#y1wwww1111yyyyyyyyYY#.',
    '..#yyy111111yyyyyyYYY#..',
    '...#yyyyy111yyyYYYYY#...',
    '....#yyyyyy1YYYYYYY#....',
    '.....#yyyy1yyYYYYY#.....',
    '.....#yyy11yyyYYYY#.....',
    '.....#yy11yYyyyYYY#.....',
    '....#yy11yyYYyyyYYY#....',
    '....#y11yyYYYYyyyYY#....',
    '....#11yyYY##YYyyyY#....',
    '...#11yYY##..##YYyyY#...',
    '...#1YY##......##YYY#...',
    '...#Y##..........##Y#...',
    '....#..............#....',
  ],
};

export const QUESTION_MARK_ART: PixelArt = {
  palette: BADGE_PALETTE,
  rows: [
    '........########........',
    '......##11111111##......',
    '.....#1wwwyyyyyy11#.....',
    '....#1wwyyyyyyyyyY1#....',
    '...#1yyyyYYYYYyyyyY1#...',
    '...#1yyyYY####YyyyYY#...',
    '...#1yyYY#....#1yyYY#...',
    '...#YyyYY#....#1yyYY#...',
    '....#YYY#...##1yyyYY#...',
    '.....###...#11yyyYY#....',
    '..........#1yyyyYY#.....',
    '.........#1yyyYYY#......',
    '........#1yyyYY##.......',
    '........#1yyYY#.........',
    '........#YyyYY#.........',
    '.........#YYY#..........',
    '..........###...........',
    '..........###...........',
    '.........#111#..........',
    '........#1yyY1#.........',
    '........#1yyYY#.........',
    '........#YyyYY#.........',
    '.........#YYY#..........',
    '..........###...........',
  ],
};

const BADGE_ROWS_BY_DEX_ID = {
  ...KANTO_BADGE_ROWS,
  ...JOHTO_BADGE_ROWS,
  ...HOENN_BADGE_ROWS,
  ...SINNOH_BADGE_ROWS,
  ...UNOVA_BADGE_ROWS,
  ...KALOS_BADGE_ROWS,
  ...ALOLA_BADGE_ROWS,
  ...GALAR_BADGE_ROWS,
  ...HISUI_BADGE_ROWS,
  ...PALDEA_BADGE_ROWS,
};

// Built once: PixelArtImage is memoised on the identity of its `art` prop.
const BADGE_ART_BY_DEX_ID: ReadonlyMap<number, PixelArt> = new Map(
  Object.entries(BADGE_ROWS_BY_DEX_ID).map(([dexId, rows]) => [Number(dexId), { rows, palette: BADGE_PALETTE }]),
);

/** Returns the trophy badge of the regional dex `dexId`, or `QUESTION_MARK_ART` for an unknown id. */
export function getBadgeArt(dexId: number): PixelArt {
  return BADGE_ART_BY_DEX_ID.get(dexId) ?? QUESTION_MARK_ART;
}
