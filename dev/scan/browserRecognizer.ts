import { Asset } from 'expo-asset';

import modelAssetId from '@/assets/models/recognizer.tflite';
import { createModelRecognizer, type RunModel } from '@/services/modelRecognizer';
import type { Recognizer } from '@/services/recognizer';

/** Where `copyLiteRtRuntime.ts` puts the WebAssembly runtime. */
const RUNTIME_URL = '/litert/';

/** Downloads the runtime and the model, and resolves to the function that compiles it. */
async function downloadModel(modelUrl: string): Promise<() => Promise<RunModel>> {
  // Imported here so that Expo Go, which has no WebAssembly, never evaluates LiteRT.js.
  const { compileLiteRtModel, loadLiteRt } = await import('@/scripts/recognizer/liteRtModel');
  const response = await fetch(modelUrl);
  if (!response.ok) throw new Error(`GET ${modelUrl} returned status ${response.status}`);
  const modelBytes = new Uint8Array(await response.arrayBuffer());
  // Emscripten sends LiteRT's informational log to console.error, which opens the development error overlay.
  Object.assign(globalThis, { Module: { printErr: () => undefined } });
  await loadLiteRt(RUNTIME_URL);
  return () => compileLiteRtModel(modelBytes);
}

/** The shipped model on LiteRT.js. As on a phone, it is fetched at start-up, so that a scan makes no request. */
export function createBrowserRecognizer(): Recognizer {
  const modelUrl = Asset.fromModule(modelAssetId).uri;
  const startupDownload = downloadModel(modelUrl).catch(() => null);
  return createModelRecognizer(async () => {
    const compileModel = (await startupDownload) ?? (await downloadModel(modelUrl));
    return compileModel();
  });
}
