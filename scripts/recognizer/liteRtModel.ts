import { loadAndCompile, Tensor } from '@litertjs/core';

import { FRAME_CHANNEL_COUNT, FRAME_SIZE } from '@/domain/recognition';
import type { RunModel } from '@/services/modelRecognizer';

export { loadLiteRt } from '@litertjs/core';

/** Compiles the model for one WebAssembly thread. Call `loadLiteRt` first. */
export async function compileLiteRtModel(modelBytes: Uint8Array): Promise<RunModel> {
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
  return async (frame) => {
    const tensors = [new Tensor(frame.slice(), [1, FRAME_SIZE, FRAME_SIZE, FRAME_CHANNEL_COUNT])];
    try {
      const outputs = await model.run([...tensors]);
      tensors.push(...outputs);
      if (!outputs[0]) throw new Error('The model returned no output tensor');
      return Float32Array.from(await outputs[0].data());
    } finally {
      for (const tensor of tensors) tensor.delete();
    }
  };
}
