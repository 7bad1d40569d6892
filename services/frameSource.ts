import type { CameraView } from 'expo-camera';

import type { Frame } from '@/types/scan';

export type StillCamera = Pick<CameraView, 'takePictureAsync'>;

export interface FrameSource {
  /** Captures the centre square of the preview of `camera`, in memory only. */
  captureFrame(camera: StillCamera): Promise<Frame>;
}
