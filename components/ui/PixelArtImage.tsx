import { memo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SILHOUETTE_COLORS, TRANSPARENT_KEY } from '@/assets/badges/palette';
import type { PixelArt } from '@/types/pixelArt';

interface PixelArtImageProps {
  art: PixelArt;
  /** Width and height of the square in which `art` is centred, in points. */
  size: number;
  isSilhouette?: boolean;
}

/** Colours by row and column; `undefined` is transparent. */
type ColorGrid = (string | undefined)[][];

const NEIGHBOR_OFFSETS = [
  [0, -1],
  [0, 1],
  [-1, 0],
  [1, 0],
] as const;

function buildColorGrid({ rows, palette }: PixelArt): ColorGrid {
  return rows.map((row) => Array.from(row).map((key) => palette[key]));
}

function buildSilhouetteGrid({ rows }: PixelArt): ColorGrid {
  const isTransparent = (x: number, y: number): boolean => (rows[y]?.[x] ?? TRANSPARENT_KEY) === TRANSPARENT_KEY;
  return rows.map((row, y) =>
    Array.from(row).map((_key, x) => {
      if (isTransparent(x, y)) return undefined;
      const isEdge = NEIGHBOR_OFFSETS.some(([dx, dy]) => isTransparent(x + dx, y + dy));
      return isEdge ? SILHOUETTE_COLORS.outline : SILHOUETTE_COLORS.fill;
    }),
  );
}

/**
 * Returns SVG path data by colour, with one rectangle per horizontal run, in a square of `pixelSize` device pixels.
 * Coordinates are rounded to device pixels because antialiased edges would leave seams between adjacent paths.
 */
function buildPaths(grid: ColorGrid, pixelSize: number): Map<string, string> {
  const columnCount = grid[0]?.length ?? 0;
  const cellSize = pixelSize / Math.max(columnCount, grid.length);
  const getX = (column: number): number => Math.round(pixelSize / 2 + (column - columnCount / 2) * cellSize);
  const getY = (row: number): number => Math.round(pixelSize / 2 + (row - grid.length / 2) * cellSize);

  const paths = new Map<string, string>();
  grid.forEach((colors, row) => {
    let runStart = 0;
    colors.forEach((color, column) => {
      if (color !== colors[column - 1]) runStart = column;
      if (color === undefined || color === colors[column + 1]) return;
      const rectangle = `M${getX(runStart)} ${getY(row)}H${getX(column + 1)}V${getY(row + 1)}H${getX(runStart)}Z`;
      paths.set(color, (paths.get(color) ?? '') + rectangle);
    });
  });
  return paths;
}

/** Renders `art` as vector paths. The image is decorative: the caller provides the accessible label. */
export const PixelArtImage = memo(function PixelArtImage({
  art,
  size,
  isSilhouette = false,
}: PixelArtImageProps): ReactElement {
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  const paths = buildPaths(isSilhouette ? buildSilhouetteGrid(art) : buildColorGrid(art), pixelSize);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${pixelSize} ${pixelSize}`}>
        {[...paths].map(([color, pathData]) => (
          <Path key={color} d={pathData} fill={color} />
        ))}
      </Svg>
    </View>
  );
});
