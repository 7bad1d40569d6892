import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createModelRecognizer } from '@/services/modelRecognizer';
import type { Recognizer } from '@/services/recognizer';

/** The runtime cannot read a bundled asset in an Android release build, so it gets a copy's `file://` URL. */
async function prepareModelFile(modelAssetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error(`The model asset ${modelAssetId} has no localUri`);
  return localUri;
}

/** Call at start-up: it copies the model's file at once, so that a scan writes no file. */
export function createDeviceRecognizer(modelAssetId: number): Recognizer {
  const startupModelUrl = prepareModelFile(modelAssetId).catch(() => null);

  return createModelRecognizer(async () => {
    const url = (await startupModelUrl) ?? (await prepareModelFile(modelAssetId));
    const model = await loadTensorflowModel({ url }, []);
    return async (frame) => {
      // `slice` yields a buffer of exactly the frame's bytes; `run` infers on a background thread.
      const [output] = await model.run([frame.slice().buffer]);
      if (!output) throw new Error('The model returned no output tensor');
      return new Float32Array(output);
    };
  });
}
