import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { Key } from '@/components/ui/Key';
import { useCurrentCreature } from '@/hooks/useSettings';
import { useNarratorValue, useSpeech } from '@/hooks/useSpeech';
import { getEntryUtterances } from '@/i18n/entryScript';

/** Reads the current entry, or stops the speech in progress. */
export function SpeakerKey({ style }: { style: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const { id } = useCurrentCreature();
  const { speak, stop } = useSpeech();
  const isSpeaking = useNarratorValue((state) => state.isSpeaking);
  return (
    <Key
      icon={isSpeaking ? 'stop' : 'volume-high'}
      accessibilityLabel={t(isSpeaking ? 'dex.stopReading' : 'dex.read')}
      onPress={isSpeaking ? stop : () => speak((language) => getEntryUtterances(id, language))}
      style={style}
    />
  );
}
