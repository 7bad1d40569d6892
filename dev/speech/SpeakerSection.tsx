import { useState, type ReactElement } from 'react';

import { OptionRow } from '@/dev/panel/OptionRow';
import { PanelSection } from '@/dev/panel/PanelSection';
import { SPEAKER_MODES, type DevSpeaker, type SpeakerMode } from '@/dev/speech/devSpeaker';

export function SpeakerSection({ speaker }: { speaker: DevSpeaker }): ReactElement {
  const [mode, setMode] = useState(speaker.getMode());

  function handleSelect(nextMode: SpeakerMode): void {
    speaker.setMode(nextMode);
    setMode(nextMode);
  }

  return (
    <PanelSection title="Speaker">
      <OptionRow label="Engine" options={SPEAKER_MODES} selectedOption={mode} onSelect={handleSelect} />
    </PanelSection>
  );
}
