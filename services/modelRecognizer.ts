import { FRAME_CHANNEL_COUNT, FRAME_SIZE, getTopGuesses } from '@/domain/recognition';
import type { Recognizer } from '@/services/recognizer';
import type { Frame } from '@/types/scan';
import { createSerialQueue } from '@/utils/serialQueue';

/** Runs the model on one frame, and resolves to its probabilities by creature id. */
export type RunModel = (frame: Frame) => Promise<Float32Array>;

const FRAME_BYTE_COUNT = FRAME_SIZE * FRAME_SIZE * FRAME_CHANNEL_COUNT;

/** The recognizer for any TFLite runtime. `loadModel` is called on first use, and again only if it rejected. */
export function createModelRecognizer(loadModel: () => Promise<RunModel>): Recognizer {
  // An interpreter has one input and one output buffer, and a reopened scan can overlap the previous one's last frame.
  const enqueue = createSerialQueue();
  let loadedModel: RunModel | undefined;

  async function getModel(): Promise<RunModel> {
    loadedModel ??= await loadModel();
    return loadedModel;
  }

  return {
    async load() {
      await enqueue(getModel);
    },
    recognize: (frame) =>
      enqueue(async () => {
        // The native runtime ignores an input of the wrong size and would classify the previous frame again.
        if (frame.length !== FRAME_BYTE_COUNT) {
          throw new RangeError(`frame has ${frame.length} bytes; expected ${FRAME_BYTE_COUNT}`);
        }
        const runModel = await getModel();
        return getTopGuesses(await runModel(frame));
      }),
  };
}
