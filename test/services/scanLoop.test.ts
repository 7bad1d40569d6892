import { startScanLoop } from '@/services/scanLoop';

const FRAME = new Uint8Array(3);
const GUESSES = [{ creatureId: 25, confidence: 0.9 }];

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

describe('startScanLoop', () => {
  const options = { captureFrame: jest.fn(), recognize: jest.fn(), onGuesses: jest.fn(), onFailure: jest.fn() };

  async function getCaptureTimes(durationMs: number): Promise<number[]> {
    const captureTimesMs: number[] = [];
    const captureFrame = () => {
      captureTimesMs.push(Date.now());
      return options.captureFrame();
    };
    startScanLoop({ ...options, captureFrame });
    await jest.advanceTimersByTimeAsync(durationMs);
    return captureTimesMs;
  }

  beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers({ now: 0 });
    options.captureFrame.mockResolvedValue(FRAME);
    options.recognize.mockResolvedValue(GUESSES);
  });

  afterEach(() => jest.useRealTimers());

  it.each([0, 150])('captures 5 frames a second when inference takes %i ms', async (inferenceMs) => {
    options.recognize.mockImplementation(() => resolveAfter(inferenceMs, GUESSES));

    expect(await getCaptureTimes(999)).toEqual([0, 200, 400, 600, 800]);
  });

  it('keeps one frame in flight when inference is slow', async () => {
    options.recognize.mockImplementation(() => resolveAfter(700, GUESSES));

    expect(await getCaptureTimes(1399)).toHaveLength(2);
  });

  it('abandons a capture that never settles and takes another', async () => {
    options.captureFrame.mockReturnValueOnce(new Promise(() => undefined));

    await getCaptureTimes(3100);

    expect(options.onGuesses.mock.calls).toEqual([[GUESSES]]);
  });

  it('tolerates failed captures while the camera starts', async () => {
    options.captureFrame.mockImplementation(() =>
      Date.now() < 5000 ? Promise.reject(new Error()) : Promise.resolve(FRAME),
    );

    await getCaptureTimes(20_000);

    expect(options.onFailure).not.toHaveBeenCalled();
  });

  it('reports the camera once and stops after 8 s without a frame', async () => {
    options.captureFrame.mockRejectedValue(new Error('No device'));

    const captureTimesMs = await getCaptureTimes(20_000);

    expect(options.onFailure.mock.calls).toEqual([['camera']]);
    expect(captureTimesMs.at(-1)).toBe(8000);
  });

  it('reports the model and stops when inference fails', async () => {
    options.recognize.mockRejectedValue(new Error('Invoke failed'));

    expect(await getCaptureTimes(1000)).toEqual([0]);
    expect(options.onFailure.mock.calls).toEqual([['model']]);
  });

  it('drops the frame in flight when it is stopped', async () => {
    options.recognize.mockImplementation(() => resolveAfter(100, GUESSES));
    const stopLoop = startScanLoop(options);
    await jest.advanceTimersByTimeAsync(50);

    stopLoop();
    await jest.advanceTimersByTimeAsync(1000);

    expect(options.onGuesses).not.toHaveBeenCalled();
    expect(options.captureFrame).toHaveBeenCalledTimes(1);
  });
});
