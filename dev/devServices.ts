import { Platform } from 'react-native';

import { createDevBilling } from '@/dev/billing/devBilling';
import type { FakeBilling } from '@/dev/billing/fakeBilling';
import { createSimulatedFoldSensor, type SimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';
import { createBrowserRecognizer } from '@/dev/scan/browserRecognizer';
import { createBlankFrameSource, createCanvasFrameSource } from '@/dev/scan/devFrameSources';
import { createDevRecognizer, type DevRecognizer } from '@/dev/scan/devRecognizer';
import { createDevSpeaker, type DevSpeaker } from '@/dev/speech/devSpeaker';
import { createDevSyncApi, type DevSyncApi } from '@/dev/sync/devSyncApi';
import { createMemoryTokenStore } from '@/dev/sync/memoryTokenStore';
import { createDevFontScale, type DevFontScale } from '@/dev/text/devFontScale';
import { createDeviceDatabase } from '@/services/deviceDatabase';
import { createDeviceScreenReader } from '@/services/screenReader';
import type { Services } from '@/services/services';
import { createSecureTokenStore } from '@/services/tokenStore';

export interface DevServices extends Services {
  billing: FakeBilling;
  foldSensor: SimulatedFoldSensor;
  fontScale: DevFontScale;
  recognizer: DevRecognizer;
  speaker: DevSpeaker;
  syncApi: DevSyncApi;
}

const isBrowser = Platform.OS === 'web';

export function createDevServices(): DevServices {
  return {
    billing: createDevBilling(),
    database: createDeviceDatabase(),
    foldSensor: createSimulatedFoldSensor(),
    fontScale: createDevFontScale(),
    frameSource: isBrowser ? createCanvasFrameSource() : createBlankFrameSource(),
    recognizer: createDevRecognizer(isBrowser ? createBrowserRecognizer() : null),
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    screenReader: isBrowser ? { isEnabled: () => false } : createDeviceScreenReader(),
    speaker: createDevSpeaker(),
    syncApi: createDevSyncApi(),
    tokenStore: isBrowser ? createMemoryTokenStore() : createSecureTokenStore(),
  };
}
