import { createDeviceRecognizer } from '@/services/deviceRecognizer';

const mockDownloadAsset = jest.fn();
const mockLoadModel = jest.fn();

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: (source: unknown) => mockLoadModel(source) }));

const MODEL_ASSET_ID = 7;
const MODEL_URL = 'file:///cache/recognizer.tflite';
const FRAME = new Uint8Array(448 * 448 * 3);

describe('createDeviceRecognizer', () => {
  const runModel = jest.fn();

  beforeEach(() => {
    jest.resetAllMocks();
    mockDownloadAsset.mockResolvedValue({ localUri: MODEL_URL });
    mockLoadModel.mockResolvedValue({ run: runModel });
    runModel.mockResolvedValue([Float32Array.of(0.25, 0.25, 0.5).buffer]);
  });

  it("copies the model's file at creation and not during a scan", async () => {
    const recognizer = createDeviceRecognizer(MODEL_ASSET_ID);
    expect(mockDownloadAsset).toHaveBeenCalledTimes(1);

    await recognizer.recognize(FRAME);

    expect(mockDownloadAsset).toHaveBeenCalledTimes(1);
  });

  it('loads the model once, from its file URL', async () => {
    const recognizer = createDeviceRecognizer(MODEL_ASSET_ID);

    await Promise.all([recognizer.load(), recognizer.load(), recognizer.recognize(FRAME)]);

    expect(mockLoadModel.mock.calls).toEqual([[{ url: MODEL_URL }]]);
  });

  it("turns the model's output into guesses", async () => {
    expect(await createDeviceRecognizer(MODEL_ASSET_ID).recognize(FRAME)).toEqual([
      { creatureId: 2, confidence: 0.5 },
      { creatureId: 1, confidence: 0.25 },
    ]);
  });

  it('loads again after a failure', async () => {
    mockLoadModel.mockRejectedValueOnce(new Error('Out of memory'));
    const recognizer = createDeviceRecognizer(MODEL_ASSET_ID);

    await expect(recognizer.load()).rejects.toThrow('Out of memory');
    await expect(recognizer.load()).resolves.toBeUndefined();
  });

  it('copies the file again if the start-up copy failed', async () => {
    mockDownloadAsset.mockRejectedValueOnce(new Error('No space left on device'));

    await createDeviceRecognizer(MODEL_ASSET_ID).load();

    expect(mockLoadModel).toHaveBeenCalledWith({ url: MODEL_URL });
  });

  it('rejects a frame of the wrong size', async () => {
    await expect(createDeviceRecognizer(MODEL_ASSET_ID).recognize(new Uint8Array(12))).rejects.toThrow('12 bytes');
  });

  it('never runs two inferences at once', async () => {
    const events: string[] = [];
    runModel.mockImplementation(async () => {
      events.push('start');
      await new Promise((resolve) => setImmediate(resolve));
      events.push('end');
      return [Float32Array.of(1).buffer];
    });
    const recognizer = createDeviceRecognizer(MODEL_ASSET_ID);

    await Promise.all([recognizer.recognize(FRAME), recognizer.recognize(FRAME)]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });
});
