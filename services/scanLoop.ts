import type { Frame, Guess } from '@/types/scan';

export type ScanFailure = 'camera' | 'model';

interface ScanLoopOptions {
  captureFrame: () => Promise<Frame>;
  recognize: (frame: Frame) => Promise<Guess[]>;
  onGuesses: (guesses: Guess[]) => void;
  /** Called at most once; the loop has stopped by then. */
  onFailure: (failure: ScanFailure) => void;
}

/** At most 5 frames a second. */
const FRAME_INTERVAL_MS = 200;
/** Android never settles a capture that starts before the camera is configured. */
const CAPTURE_TIMEOUT_MS = 3000;
/** Captures fail while the camera starts or changes display, so only this long without a frame is a failure. */
const CAMERA_FAILURE_TIMEOUT_MS = 8000;

/** Captures and recognizes one frame at a time. Returns the function that stops it; no callback runs afterwards. */
export function startScanLoop({ captureFrame, recognize, onGuesses, onFailure }: ScanLoopOptions): () => void {
  let isRunning = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFrameTimeMs = Date.now();

  function stopLoop(): void {
    isRunning = false;
    clearTimeout(timer);
  }

  function reportFailure(failure: ScanFailure): void {
    stopLoop();
    onFailure(failure);
  }

  /** Resolves to null if the capture fails or times out. */
  function captureWithTimeout(): Promise<Frame | null> {
    return new Promise<Frame | null>((resolve) => {
      timer = setTimeout(() => resolve(null), CAPTURE_TIMEOUT_MS);
      captureFrame().then(resolve, () => resolve(null));
    }).finally(() => clearTimeout(timer));
  }

  async function processFrame(frame: Frame): Promise<void> {
    const guesses = await recognize(frame).catch(() => null);
    if (!isRunning) return;
    lastFrameTimeMs = Date.now();
    if (guesses) onGuesses(guesses);
    else reportFailure('model');
  }

  function scheduleIteration(delayMs: number): void {
    if (isRunning) timer = setTimeout(() => void runIteration(), delayMs);
  }

  async function runIteration(): Promise<void> {
    const startTimeMs = Date.now();
    const frame = await captureWithTimeout();
    if (!isRunning) return;
    if (frame) await processFrame(frame);
    else if (Date.now() - lastFrameTimeMs >= CAMERA_FAILURE_TIMEOUT_MS) reportFailure('camera');
    scheduleIteration(Math.max(startTimeMs + FRAME_INTERVAL_MS - Date.now(), 0));
  }

  void runIteration();
  return stopLoop;
}
