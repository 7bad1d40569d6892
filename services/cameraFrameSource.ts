import { FRAME_SIZE } from '@/domain/recognition';
import { framePixelsModule } from '@/modules/frame-pixels';
import type { FrameSource } from '@/services/frameSource';

export function createCameraFrameSource(): FrameSource {
  return {
    async captureFrame(camera) {
      // Without `pictureRef`, or with `skipProcessing`, expo-camera writes the picture to a file.
      const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
      try {
        return await framePixelsModule.readRgb(picture, FRAME_SIZE);
      } finally {
        picture.release();
      }
    },
  };
}
