import { FRAME_CHANNEL_COUNT, FRAME_SIZE } from '@/domain/recognition';
import type { FrameSource } from '@/services/frameSource';
import type { Frame } from '@/types/scan';

const RGBA_CHANNEL_COUNT = 4;

function readCenterSquare(image: HTMLImageElement): Frame {
  const context = new OffscreenCanvas(FRAME_SIZE, FRAME_SIZE).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const side = Math.min(image.width, image.height);
  const [left, top] = [(image.width - side) / 2, (image.height - side) / 2];
  context.drawImage(image, left, top, side, side, 0, 0, FRAME_SIZE, FRAME_SIZE);
  const rgba = context.getImageData(0, 0, FRAME_SIZE, FRAME_SIZE).data;
  return new Uint8Array(rgba.filter((_, index) => index % RGBA_CHANNEL_COUNT < FRAME_CHANNEL_COUNT));
}

/** In a browser, expo-camera returns each picture as an in-memory data URI. */
export function createCanvasFrameSource(): FrameSource {
  return {
    async captureFrame(camera) {
      const image = new Image();
      image.src = (await camera.takePictureAsync({ imageType: 'jpg', quality: 0.95 })).uri;
      await image.decode();
      return readCenterSquare(image);
    },
  };
}

/** For scripted guesses, which ignore the pixels. */
export function createBlankFrameSource(): FrameSource {
  return { captureFrame: () => Promise.resolve(new Uint8Array()) };
}
