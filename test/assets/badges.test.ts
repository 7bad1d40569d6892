import { getBadgeArt, PLUS_STAR_ART, QUESTION_MARK_ART } from '@/assets/badges';
import { TRANSPARENT_KEY } from '@/assets/badges/palette';
import type { PixelArt } from '@/types/pixelArt';

const DEX_COUNT = 37;
const MIN_SIDE_LENGTH = 16;
const MIN_SILHOUETTE_DIFFERENCE = 40;

const DEX_IDS = Array.from({ length: DEX_COUNT }, (_value, index) => index + 1);
const DEX_ID_PAIRS = DEX_IDS.flatMap((firstId) =>
  DEX_IDS.slice(firstId).map((secondId) => [firstId, secondId] as const),
);
const DRAWINGS = Object.entries({
  ...Object.fromEntries(DEX_IDS.map((dexId) => [`badge ${dexId}`, getBadgeArt(dexId)])),
  'Plus star': PLUS_STAR_ART,
  'question mark': QUESTION_MARK_ART,
});

function getOpaqueCoordinates({ rows }: PixelArt): Set<string> {
  return new Set(
    rows.flatMap((row, y) => Array.from(row).flatMap((key, x) => (key === TRANSPARENT_KEY ? [] : [`${x},${y}`]))),
  );
}

/** Counts the pixels that are opaque in exactly one of `first` and `second`. */
function countSilhouetteDifference(first: PixelArt, second: PixelArt): number {
  const firstPixels = getOpaqueCoordinates(first);
  const secondPixels = getOpaqueCoordinates(second);
  const sharedCount = [...firstPixels].filter((coordinate) => secondPixels.has(coordinate)).length;
  return firstPixels.size + secondPixels.size - 2 * sharedCount;
}

describe('getBadgeArt', () => {
  it('has a badge for each of the 37 dexes', () => {
    expect(DEX_IDS.filter((dexId) => getBadgeArt(dexId) === QUESTION_MARK_ART)).toEqual([]);
  });

  it.each([0, DEX_COUNT + 1, NaN])('returns the question mark for the unknown id %d', (dexId) => {
    expect(getBadgeArt(dexId)).toBe(QUESTION_MARK_ART);
  });

  it('returns the same object on every call', () => {
    expect(getBadgeArt(1)).toBe(getBadgeArt(1));
  });

  it('returns a distinct drawing for each dex', () => {
    expect(new Set(DEX_IDS.map((dexId) => getBadgeArt(dexId).rows.join('\n'))).size).toBe(DEX_COUNT);
  });

  it(`returns silhouettes that differ pairwise by at least ${MIN_SILHOUETTE_DIFFERENCE} pixels`, () => {
    const similarPairs = DEX_ID_PAIRS.filter(
      ([firstId, secondId]) =>
        countSilhouetteDifference(getBadgeArt(firstId), getBadgeArt(secondId)) < MIN_SILHOUETTE_DIFFERENCE,
    );
    expect(similarPairs).toEqual([]);
  });
});

describe.each(DRAWINGS)('%s', (_name, { rows, palette }) => {
  it('is rectangular', () => {
    expect(new Set(rows.map((row) => row.length)).size).toBe(1);
  });

  it('is at least 16 by 16 pixels', () => {
    expect(Math.min(rows.length, ...rows.map((row) => row.length))).toBeGreaterThanOrEqual(MIN_SIDE_LENGTH);
  });

  it('uses only palette keys', () => {
    expect(Array.from(rows.join('')).filter((key) => key !== TRANSPARENT_KEY && !(key in palette))).toEqual([]);
  });
});
