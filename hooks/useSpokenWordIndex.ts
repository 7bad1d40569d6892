import { useMemo } from 'react';

import { useNarratorValue } from '@/hooks/useSpeech';
import { DESCRIPTION_UTTERANCE_INDEX } from '@/i18n/entryScript';
import { getSpokenWordOffsets } from '@/i18n/spokenText';
import type { Language } from '@/types/creature';

/** Returns the index of the displayed word of the description `text` that is being spoken, or null. */
export function useSpokenWordIndex(text: string, language: Language): number | null {
  const wordOffsets = useMemo(() => getSpokenWordOffsets(text, language), [language, text]);
  return useNarratorValue(({ utteranceIndex, characterIndex }) =>
    utteranceIndex === DESCRIPTION_UTTERANCE_INDEX && characterIndex !== null
      ? wordOffsets.findLastIndex((offset) => offset <= characterIndex)
      : null,
  );
}
