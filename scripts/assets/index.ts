/** `npm run assets:build -- [--download] [--require-all-sprites] [--output-directory <path>]` */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { CREATURE_COUNT } from '@/catalog/creatures';

import { resolveCheckout } from './checkout';
import { PROJECT_ROOT } from './paths';
import { runScript } from './runScript';
import { createSpriteStep, findSpriteSources } from './sprites';
import { runBuildStep } from './step';
import { createTextStep } from './text';

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      download: { type: 'boolean', default: false },
      'require-all-sprites': { type: 'boolean', default: false },
      'output-directory': { type: 'string', default: path.join(PROJECT_ROOT, 'assets/generated') },
    },
  });
  const checkoutDirectory = resolveCheckout({ shouldDownload: options.download });
  const spriteSources = findSpriteSources(checkoutDirectory);
  if (options['require-all-sprites'] && spriteSources.length < CREATURE_COUNT) {
    throw new Error(
      `This build needs all ${CREATURE_COUNT} sprites, and only ${spriteSources.length} exist. ` +
        'Set POKEAPI_DIR to a full PokeAPI checkout, or unset it and allow the download (docs/data.md).',
    );
  }
  for (const step of [createTextStep(checkoutDirectory), createSpriteStep(spriteSources)]) {
    console.log(await runBuildStep(step, options['output-directory']));
  }
});
