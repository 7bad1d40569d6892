import { Platform } from 'react-native';

import { createDevBilling } from '@/dev/billing/devBilling';
import type { FakeBilling } from '@/dev/billing/fakeBilling';
import { createSimulatedFoldSensor, type SimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';
import { createDevSpeaker, type DevSpeaker } from '@/dev/speech/devSpeaker';
import { createDeviceScreenReader } from '@/services/screenReader';
import type { Services } from '@/services/services';

export interface DevServices extends Services {
  billing: FakeBilling;
  foldSensor: SimulatedFoldSensor;
  speaker: DevSpeaker;
}

const isBrowser = Platform.OS === 'web';

export function createDevServices(): DevServices {
  return {
    billing: createDevBilling(),
    foldSensor: createSimulatedFoldSensor(),
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    screenReader: isBrowser ? { isEnabled: () => false } : createDeviceScreenReader(),
    speaker: createDevSpeaker(),
  };
}
