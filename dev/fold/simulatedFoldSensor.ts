import { Dimensions } from 'react-native';

import { DEVICE_PROFILES, getSimulatedReading, type SimulatorSettings } from '@/dev/fold/simulatedDevices';
import type { FoldSensor } from '@/services/foldSensor';
import type { FoldReading } from '@/types/fold';

export interface SimulatorState extends SimulatorSettings {
  isOuterDisplayLit: boolean;
}

export interface SimulatedFoldSensor extends FoldSensor {
  /** The reference changes only when the state does. */
  getState(): SimulatorState;
  /** Changing `device` also selects its own fold orientation, unless `changes` names one. */
  configure(changes: Partial<SimulatorSettings>): void;
}

const DEFAULT_STATE: SimulatorState = {
  device: 'phone',
  hingeAngle: 180,
  foldOrientation: 'vertical',
  isFoldOffCentre: false,
  cutoutPosition: 'none',
  isOuterDisplayLit: false,
};

function applySettings(state: SimulatorState, changes: Partial<SimulatorSettings>): SimulatorState {
  const deviceOrientation = changes.device === undefined ? null : DEVICE_PROFILES[changes.device].foldOrientation;
  return { ...state, foldOrientation: deviceOrientation ?? state.foldOrientation, ...changes };
}

export function createSimulatedFoldSensor(initialSettings: Partial<SimulatorSettings> = {}): SimulatedFoldSensor {
  const listeners = new Set<(reading: FoldReading) => void>();
  let state = applySettings(DEFAULT_STATE, initialSettings);

  const getReading = (): FoldReading => getSimulatedReading(state, Dimensions.get('window'));

  function setState(nextState: SimulatorState): void {
    state = nextState;
    const reading = getReading();
    for (const listener of listeners) listener(reading);
  }

  return {
    getReading,
    getState: () => state,
    configure(changes) {
      setState(applySettings(state, changes));
    },
    setOuterDisplayLit(isLit) {
      setState({ ...state, isOuterDisplayLit: isLit });
    },
    subscribe(listener) {
      listeners.add(listener);
      const resizeSubscription = Dimensions.addEventListener('change', () => {
        listener(getReading());
      });
      return () => {
        listeners.delete(listener);
        resizeSubscription.remove();
      };
    },
  };
}
