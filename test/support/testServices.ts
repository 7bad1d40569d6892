import { createFakeBilling } from '@/dev/billing/fakeBilling';
import { createSimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';
import { createFakeSpeaker } from '@/dev/speech/fakeSpeaker';

/** One stand-in for each service. It is asynchronous because SQLite must open before fake timers start. */
export async function createTestServices({ hasPlus = false } = {}) {
  return {
    billing: createFakeBilling({ isPlusOwned: hasPlus }),
    foldSensor: createSimulatedFoldSensor(),
    screenReader: { isEnabled: () => false },
    speaker: createFakeSpeaker(),
  };
}
