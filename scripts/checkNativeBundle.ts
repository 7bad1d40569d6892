/** `npm run check:bundle`: inspects the output of `npm run build:native`. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '@/scripts/assets/paths';
import { runScript } from '@/scripts/assets/runScript';

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const EXPORT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/native');
const MAX_EXPORT_BYTES = 30_000_000;
/** Five text fonts and one icon set. */
const EXPECTED_FONT_COUNT = 6;

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readExportedJson(`${bundle}.map`) as { sources: string[] };
  const toolingSources = sources.filter((source) => /^\/?(dev|test|e2e)\//.test(source));
  if (toolingSources.length > 0) throw new Error(`The ${platform} bundle holds ${toolingSources.join(', ')}.`);
  if (!sources.some((source) => /^\/?services\/productionServices\.ts$/.test(source))) {
    throw new Error(`The ${platform} source map does not list services/productionServices.ts by its project path.`);
  }

  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== EXPECTED_FONT_COUNT) {
    throw new Error(`The ${platform} export holds ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}.`);
  }

  const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(path.join(EXPORT_DIRECTORY, filePath)).size, 0);
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(`The ${platform} export is ${byteCount} bytes; the limit is ${MAX_EXPORT_BYTES}.`);
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB, ${sources.length} modules, ${assets.length} assets`);
}

runScript(() => {
  const { fileMetadata } = readExportedJson('metadata.json') as { fileMetadata: Record<string, PlatformExport> };
  for (const [platform, platformExport] of Object.entries(fileMetadata)) checkExport(platform, platformExport);
});
