/** Renders the app icons and the splash image from their SVG sources. Usage: `npx tsx scripts/renderIcons.ts`. */
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

interface IconSpec {
  outputFile: string;
  emblemFile: string;
  /** Side length of the centred emblem, in pixels. */
  emblemSize: number;
  /** Opaque layer under the emblem. Without it the output is transparent. */
  backgroundFile?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'images');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'source');
const CANVAS_SIZE = 1024;
const EMBLEM_INTRINSIC_SIZE = 970;
/** Android's adaptive icon safe zone is a circle of 66 dp in a layer of 108 dp. */
const SAFE_ZONE_SIZE = Math.floor((CANVAS_SIZE * 66) / 108);

const ICON_SPECS: readonly IconSpec[] = [
  // At its intrinsic size the emblem aligns with the seam in case.svg.
  { outputFile: 'icon.png', emblemFile: 'emblem.svg', emblemSize: EMBLEM_INTRINSIC_SIZE, backgroundFile: 'case.svg' },
  { outputFile: 'adaptive-icon.png', emblemFile: 'emblem.svg', emblemSize: SAFE_ZONE_SIZE },
  { outputFile: 'monochrome-icon.png', emblemFile: 'emblem-monochrome.svg', emblemSize: SAFE_ZONE_SIZE },
  // Shown 200 dp wide, the emblem must fit the 192 dp circular mask of Android's splash screen.
  { outputFile: 'splash-icon.png', emblemFile: 'emblem.svg', emblemSize: EMBLEM_INTRINSIC_SIZE },
];

function loadSource(fileName: string, size: number): Sharp {
  return sharp(path.join(SOURCE_DIRECTORY, fileName)).resize(size, size);
}

function createTransparentCanvas(): Sharp {
  return sharp({ create: { width: CANVAS_SIZE, height: CANVAS_SIZE, channels: 4, background: '#00000000' } });
}

async function renderIcon({ outputFile, emblemFile, emblemSize, backgroundFile }: IconSpec): Promise<void> {
  const emblem = await loadSource(emblemFile, emblemSize).png().toBuffer();
  // The App Store rejects an icon that has an alpha channel.
  const canvas = backgroundFile ? loadSource(backgroundFile, CANVAS_SIZE).removeAlpha() : createTransparentCanvas();
  await canvas
    .composite([{ input: emblem }])
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path.join(OUTPUT_DIRECTORY, outputFile));
}

Promise.all(ICON_SPECS.map(renderIcon)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
