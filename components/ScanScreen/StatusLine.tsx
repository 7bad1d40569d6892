import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCasePalette } from '@/hooks/useSettings';

/** The sentence between the lens and the display. A screen reader announces each change. */
export function StatusLine({ text }: { text: string }): ReactElement {
  const palette = useCasePalette();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <AppText variant="heading" color={palette.text} align="center" numberOfLines={2}>
      {text}
    </AppText>
  );
}
