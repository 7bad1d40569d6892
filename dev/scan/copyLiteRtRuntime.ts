import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { WASM_DIRECTORY } from '@/scripts/recognizer/nodeRecognizer';

// Expo serves dev/public/ as is. LiteRT.js loads one of these two builds, depending on the browser's SIMD support.
const OUTPUT_DIRECTORY = join(__dirname, '../public/litert');
const BUILD_NAMES = ['litert_wasm_internal', 'litert_wasm_compat_internal'];

for (const fileName of BUILD_NAMES.flatMap((name) => [`${name}.js`, `${name}.wasm`])) {
  cpSync(join(WASM_DIRECTORY, fileName), join(OUTPUT_DIRECTORY, fileName));
}
