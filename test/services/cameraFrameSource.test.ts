import { framePixelsModule } from '@/modules/frame-pixels';
import { createCameraFrameSource } from '@/services/cameraFrameSource';

jest.mock('@/modules/frame-pixels', () => ({ framePixelsModule: { readRgb: jest.fn() } }));

const readRgb = jest.mocked(framePixelsModule).readRgb;

describe('createCameraFrameSource', () => {
  const pixels = new Uint8Array([1, 2, 3]);
  const picture = { release: jest.fn() };
  const camera = { takePictureAsync: jest.fn() };

  beforeEach(() => {
    jest.resetAllMocks();
    camera.takePictureAsync.mockResolvedValue(picture);
    readRgb.mockResolvedValue(pixels);
  });

  it('captures with pictureRef and without skipProcessing, so that no file is written', async () => {
    await createCameraFrameSource().captureFrame(camera);

    expect(camera.takePictureAsync.mock.calls).toStrictEqual([[{ pictureRef: true, shutterSound: false }]]);
  });

  it("returns the picture's pixels at the model's input size", async () => {
    expect(await createCameraFrameSource().captureFrame(camera)).toBe(pixels);
    expect(readRgb).toHaveBeenCalledWith(picture, 448);
  });

  it('releases the picture only after reading it', async () => {
    readRgb.mockImplementation(async () => {
      await Promise.resolve();
      expect(picture.release).not.toHaveBeenCalled();
      return pixels;
    });

    await createCameraFrameSource().captureFrame(camera);

    expect(picture.release).toHaveBeenCalledTimes(1);
  });

  it('releases the picture when reading it fails', async () => {
    readRgb.mockRejectedValue(new Error('Out of memory'));

    await expect(createCameraFrameSource().captureFrame(camera)).rejects.toThrow('Out of memory');

    expect(picture.release).toHaveBeenCalledTimes(1);
  });
});
