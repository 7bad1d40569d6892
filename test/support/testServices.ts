import { createFakeBilling } from '@/dev/billing/fakeBilling';
import { createSimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';
import { createBlankFrameSource } from '@/dev/scan/devFrameSources';
import { createFakeSpeaker } from '@/dev/speech/fakeSpeaker';
import { createTestDatabase } from '@/test/support/testDatabase';
import { createFakeRecognizer } from '@/test/support/fakeRecognizer';

/** One stand-in for each service. It is asynchronous because SQLite must open before fake timers start. */
export async function createTestServices({ hasPlus = false } = {}) {
  return {
    billing: createFakeBilling({ isPlusOwned: hasPlus }),
    database: await createTestDatabase(),
    foldSensor: createSimulatedFoldSensor(),
    frameSource: createBlankFrameSource(),
    recognizer: createFakeRecognizer(),
    screenReader: { isEnabled: () => false },
    speaker: createFakeSpeaker(),
  };
}
