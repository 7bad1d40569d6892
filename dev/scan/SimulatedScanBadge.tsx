import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { DevRecognizer } from '@/dev/scan/devRecognizer';
import { keyColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const HIDE_DELAY_MS = 1000;

/** Marks the Scan screen for as long as its guesses come from a script instead of the model. */
export function SimulatedScanBadge({ recognizer }: { recognizer: DevRecognizer }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    let hideTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = recognizer.subscribeToScriptedFrames(() => {
      setIsVisible(true);
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => setIsVisible(false), HIDE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(hideTimer);
    };
  }, [recognizer]);

  if (!isVisible) return null;
  return (
    <AppText testID="simulated-scan-badge" variant="smallLabel" color={keyColors.primary.label} style={styles.badge}>
      Simulated guesses
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 108,
    left: spacing.edge,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.key,
    backgroundColor: keyColors.primary.bottom,
    pointerEvents: 'none',
  },
});
