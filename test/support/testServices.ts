import { createSyncClient } from '@/axios/syncClient';
import { createFakeBilling } from '@/dev/billing/fakeBilling';
import { createSimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';
import { createBlankFrameSource } from '@/dev/scan/devFrameSources';
import { createFakeSpeaker } from '@/dev/speech/fakeSpeaker';
import { createMemoryServer } from '@/dev/sync/memoryServer';
import { createMemoryTokenStore } from '@/dev/sync/memoryTokenStore';
import { createDevFontScale } from '@/dev/text/devFontScale';
import { createTestDatabase } from '@/test/support/testDatabase';
import { createFakeRecognizer } from '@/test/support/fakeRecognizer';

/** One stand-in for each service. It is asynchronous because SQLite must open before fake timers start. */
export async function createTestServices({ hasPlus = false } = {}) {
  return {
    billing: createFakeBilling({ isPlusOwned: hasPlus }),
    database: await createTestDatabase(),
    foldSensor: createSimulatedFoldSensor(),
    fontScale: createDevFontScale(),
    frameSource: createBlankFrameSource(),
    recognizer: createFakeRecognizer(),
    screenReader: { isEnabled: () => false },
    speaker: createFakeSpeaker(),
    syncApi: createSyncClient(createMemoryServer().http),
    tokenStore: createMemoryTokenStore(),
  };
}
