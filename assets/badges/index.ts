import { BADGE_PALETTE } from '@/assets/badges/palette';
import type { PixelArt } from '@/types/pixelArt';

export const PLUS_STAR_ART: PixelArt = {
  palette: BADGE_PALETTE,
  rows: [
    '.......##.......',
    '......#1y#......',
    '......#1y#......',
    '.....#11yY#.....',
    '######1wyY######',
    '#111111wyyyyyyY#',
    '.#y1111yyyyyYY#.',
    '..#yy11yyyyYY#..',
    '...#yyyyyyYY#...',
    '...#yyyyyyyY#...',
    '..#yyyyYYyyYY#..',
    '..#yyyYYYYyYY#..',
    '.#yyYYY##YYYYY#.',
    '.#yYY##..##YYY#.',
    '.#Y##......##Y#.',
    '.##..........##.',
  ],
};

export const QUESTION_MARK_ART: PixelArt = {
  palette: BADGE_PALETTE,
  rows: [
    '.....######.....',
    '....#1111yy#....',
    '...#1wyyyyyY#...',
    '..#1yyY##yyyY#..',
    '..#1yY#..#yyY#..',
    '..#yYY#..#yyY#..',
    '...###..#1yyY#..',
    '.......#1yyY#...',
    '......#1yyY#....',
    '.....#1yyY#.....',
    '.....#yYYY#.....',
    '......####......',
    '.....#1yyY#.....',
    '.....#yyyY#.....',
    '.....#yYYY#.....',
    '......####......',
  ],
};

const BADGE_ROWS: Readonly<Record<number, readonly string[]>> = {};

/** Returns the trophy badge of the regional dex `dexId`, or `QUESTION_MARK_ART` for an unknown id. */
export function getBadgeArt(dexId: number): PixelArt {
  const rows = BADGE_ROWS[dexId];
  return rows ? { rows, palette: BADGE_PALETTE } : QUESTION_MARK_ART;
}
