import { useSyncExternalStore, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CUTOUT_POSITIONS, DEVICE_PROFILES, SIMULATED_DEVICES } from '@/dev/fold/simulatedDevices';
import type { SimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';
import { OptionRow } from '@/dev/panel/OptionRow';
import { PanelSection } from '@/dev/panel/PanelSection';

/** Each threshold of the posture machine has an angle on both sides of it. */
const HINGE_ANGLES = [0, 18, 25, 45, 90, 135, 155, 170, 180];

export function FoldSection({ foldSensor }: { foldSensor: SimulatedFoldSensor }): ReactElement {
  const state = useSyncExternalStore(
    (listener) => foldSensor.subscribe(listener),
    () => foldSensor.getState(),
  );
  return (
    <PanelSection title="Fold">
      <OptionRow
        label="Device"
        options={SIMULATED_DEVICES}
        getOptionLabel={(device) => DEVICE_PROFILES[device].label}
        selectedOption={state.device}
        onSelect={(device) => foldSensor.configure({ device })}
      />
      {state.device !== 'phone' && (
        <>
          <OptionRow
            label="Hinge angle"
            options={HINGE_ANGLES}
            getOptionLabel={(hingeAngle) => `${hingeAngle}°`}
            selectedOption={state.hingeAngle}
            onSelect={(hingeAngle) => foldSensor.configure({ hingeAngle })}
          />
          <OptionRow
            label="Fold orientation"
            options={['vertical', 'horizontal'] as const}
            selectedOption={state.foldOrientation}
            onSelect={(foldOrientation) => foldSensor.configure({ foldOrientation })}
          />
          <OptionRow
            label="Fold position"
            options={['centred', 'off-centre']}
            selectedOption={state.isFoldOffCentre ? 'off-centre' : 'centred'}
            onSelect={(position) => foldSensor.configure({ isFoldOffCentre: position === 'off-centre' })}
          />
          <AppText variant="caption">Outer display: {state.isOuterDisplayLit ? 'lit' : 'off'}</AppText>
        </>
      )}
      <OptionRow
        label="Camera cut-out"
        options={CUTOUT_POSITIONS}
        selectedOption={state.cutoutPosition}
        onSelect={(cutoutPosition) => foldSensor.configure({ cutoutPosition })}
      />
    </PanelSection>
  );
}
