import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { BillingSection } from '@/dev/billing/BillingSection';
import type { DevServices } from '@/dev/devServices';
import { FoldSection } from '@/dev/fold/FoldSection';
import { RecognizerSection } from '@/dev/scan/RecognizerSection';
import { SpeakerSection } from '@/dev/speech/SpeakerSection';
import { SyncSection } from '@/dev/sync/SyncSection';
import { TextSection } from '@/dev/text/TextSection';
import { colors, shadows } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

/** Sets the stand-ins. It renders outside the app's providers, and opens from a handle on the right edge. */
export function DevPanel({ services }: { services: DevServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID="dev-panel" style={styles.container}>
      <Pressable
        role="button"
        accessibilityLabel="Dev panel"
        aria-expanded={isOpen}
        hitSlop={spacing.md}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      />
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
          <FoldSection foldSensor={services.foldSensor} />
          <RecognizerSection recognizer={services.recognizer} />
          <BillingSection billing={services.billing} />
          <SyncSection syncApi={services.syncApi} />
          <SpeakerSection speaker={services.speaker} />
          <TextSection fontScale={services.fontScale} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '12%',
    bottom: '12%',
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    width: 12,
    height: 56,
    marginTop: 96,
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: 300,
    borderTopLeftRadius: radii.card,
    borderBottomLeftRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  sections: { gap: spacing.sm, padding: spacing.sm },
});
