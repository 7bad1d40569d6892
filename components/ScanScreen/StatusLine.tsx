import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCasePalette } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';

/** The sentence between the lens and the display. A screen reader announces each change. */
export function StatusLine({ text }: { text: string }): ReactElement {
  const palette = useCasePalette();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <AppText variant="heading" color={palette.text} align="center" numberOfLines={2} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.sm },
});
