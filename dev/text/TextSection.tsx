import { useSyncExternalStore, type ReactElement } from 'react';

import { OptionRow } from '@/dev/panel/OptionRow';
import { PanelSection } from '@/dev/panel/PanelSection';
import type { DevFontScale } from '@/dev/text/devFontScale';

const FONT_SCALES = [1, 1.3, 2];

export function TextSection({ fontScale }: { fontScale: DevFontScale }): ReactElement {
  const scale = useSyncExternalStore(fontScale.subscribe, fontScale.get);
  return (
    <PanelSection title="Text">
      <OptionRow label="Font scale" options={FONT_SCALES} selectedOption={scale} onSelect={fontScale.set} />
    </PanelSection>
  );
}
