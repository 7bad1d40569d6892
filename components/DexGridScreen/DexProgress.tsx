import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useDexProgress } from '@/hooks/useDexProgress';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { RegionalDex } from '@/types/creature';

export function DexProgress({ dex }: { dex: RegionalDex }): ReactElement {
  const gameName = dex.gameName[useLanguage()];
  const { fraction, text, accessibilityLabel } = useDexProgress(dex);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={`${gameName}, ${accessibilityLabel}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <AppText variant="label" color={colors.textSecondary} numberOfLines={2} style={styles.game}>
          {gameName}
        </AppText>
        <AppText variant="number">{text}</AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs + 2, paddingHorizontal: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  game: { flex: 1 },
});
