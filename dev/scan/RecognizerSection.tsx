import { useState, type ReactElement } from 'react';

import { OptionRow } from '@/dev/panel/OptionRow';
import { PanelSection } from '@/dev/panel/PanelSection';
import type { DevRecognizer, RecognizerMode } from '@/dev/scan/devRecognizer';

export function RecognizerSection({ recognizer }: { recognizer: DevRecognizer }): ReactElement {
  const [mode, setMode] = useState(recognizer.getMode());

  function handleSelect(nextMode: RecognizerMode): void {
    recognizer.setMode(nextMode);
    setMode(nextMode);
  }

  return (
    <PanelSection title="Scan">
      <OptionRow label="Guesses" options={recognizer.modes} selectedOption={mode} onSelect={handleSelect} />
    </PanelSection>
  );
}
