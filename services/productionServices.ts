import { create } from 'axios';

import modelAssetId from '@/assets/models/recognizer.tflite';
import { createSyncClient } from '@/axios/syncClient';
import { createCameraFrameSource } from '@/services/cameraFrameSource';
import { createDeviceRecognizer } from '@/services/deviceRecognizer';
import { createDeviceDatabase } from '@/services/deviceDatabase';
import { createDeviceSpeaker } from '@/services/deviceSpeaker';
import { deviceFontScale } from '@/services/fontScale';
import { createNativeFoldSensor } from '@/services/nativeFoldSensor';
import { createDeviceScreenReader } from '@/services/screenReader';
import type { Services } from '@/services/services';
import { createStoreBilling } from '@/services/storeBilling';
import { createSecureTokenStore } from '@/services/tokenStore';

/** Imports the app's own native modules, so only the production entry may import this file. */
export function createProductionServices(): Services {
  return {
    billing: createStoreBilling(),
    database: createDeviceDatabase(),
    foldSensor: createNativeFoldSensor(),
    fontScale: deviceFontScale,
    frameSource: createCameraFrameSource(),
    recognizer: createDeviceRecognizer(modelAssetId),
    screenReader: createDeviceScreenReader(),
    speaker: createDeviceSpeaker(),
    syncApi: createSyncClient(create({ baseURL: process.env.EXPO_PUBLIC_API_URL })),
    tokenStore: createSecureTokenStore(),
  };
}
