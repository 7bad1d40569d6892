import { createDeviceSpeaker } from '@/services/deviceSpeaker';
import { createNativeFoldSensor } from '@/services/nativeFoldSensor';
import { createDeviceScreenReader } from '@/services/screenReader';
import type { Services } from '@/services/services';
import { createStoreBilling } from '@/services/storeBilling';

/** Imports the app's own native modules, so only the production entry may import this file. */
export function createProductionServices(): Services {
  return {
    billing: createStoreBilling(),
    foldSensor: createNativeFoldSensor(),
    screenReader: createDeviceScreenReader(),
    speaker: createDeviceSpeaker(),
  };
}
