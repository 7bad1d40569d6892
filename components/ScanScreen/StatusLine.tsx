import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCasePalette } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';

/** The sentence between the lens and the display. A screen reader announces each change. */
export function StatusLine({ text }: { text: string }): ReactElement {
  const palette = useCasePalette();
  useAnnouncement(text);

  return (
    <AppText variant="heading" color={palette.text} align="center" numberOfLines={2} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.sm },
});
