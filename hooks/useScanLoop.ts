import { useEffect, useEffectEvent, useState } from 'react';

import { AVERAGED_FRAME_COUNT, averageGuesses } from '@/domain/recognition';
import { getNextScanState, INITIAL_SCAN_STATE, type ScanState } from '@/domain/scanDecision';
import { useServices } from '@/hooks/useServices';
import type { StillCamera } from '@/services/frameSource';
import { startScanLoop, type ScanFailure } from '@/services/scanLoop';
import type { Guess } from '@/types/scan';

interface ScanLoopOptions {
  isEnabled: boolean;
  /** Returns null until the camera is ready. */
  getCamera: () => StillCamera | null;
  onMatch: (creatureId: number) => void;
  onFailure: (failure: ScanFailure) => void;
}

/** Recognizes camera frames while `isEnabled`. Returns null until the first frame has been recognized. */
export function useScanLoop({ isEnabled, getCamera, onMatch, onFailure }: ScanLoopOptions): ScanState | null {
  const { frameSource, recognizer } = useServices();
  const [scanState, setScanState] = useState<ScanState | null>(null);
  const handleMatch = useEffectEvent(onMatch);
  const handleFailure = useEffectEvent(onFailure);
  const captureFrame = useEffectEvent(() => {
    const camera = getCamera();
    return camera ? frameSource.captureFrame(camera) : Promise.reject(new Error('The camera is not ready'));
  });

  useEffect(() => {
    if (!isEnabled) return;
    let isCancelled = false;
    let stopLoop: (() => void) | undefined;
    let state = INITIAL_SCAN_STATE;
    let recentGuesses: Guess[][] = [];

    function startLoop(): void {
      stopLoop = startScanLoop({
        captureFrame: () => captureFrame(),
        recognize: (frame) => recognizer.recognize(frame),
        onFailure: (failure) => handleFailure(failure),
        onGuesses(guesses) {
          recentGuesses = [...recentGuesses, guesses].slice(-AVERAGED_FRAME_COUNT);
          state = getNextScanState(state, averageGuesses(recentGuesses), Date.now());
          setScanState(state);
          if (state.status !== 'matched' || !state.hold) return;
          stopLoop?.();
          handleMatch(state.hold.creatureId);
        },
      });
    }

    recognizer.load().then(
      () => {
        if (!isCancelled) startLoop();
      },
      () => {
        if (!isCancelled) handleFailure('model');
      },
    );

    return () => {
      isCancelled = true;
      stopLoop?.();
      setScanState(null);
    };
  }, [isEnabled, recognizer]);

  return scanState;
}
