import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getBadgeArt } from '@/assets/badges';
import { AppText } from '@/components/ui/AppText';
import { cardStyles } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { PixelArtImage } from '@/components/ui/PixelArtImage';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDexProgress } from '@/hooks/useDexProgress';
import { openDexGrid } from '@/hooks/useNavigationActions';
import { useLanguage } from '@/hooks/useSettings';
import { selectTrophy } from '@/redux/collection/selectors';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { RegionalDex } from '@/types/creature';

export function DexCard({ dex, style }: { dex: RegionalDex; style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const progress = useDexProgress(dex);
  const hasTrophy = useAppSelector((state) => selectTrophy(state, dex.id) !== undefined);
  const labelParts = [dex.name[language], dex.gameName[language], progress.accessibilityLabel];
  if (hasTrophy) labelParts.push(t('collection.tracker.trophyEarned'));

  return (
    <HapticPressable
      accessibilityLabel={labelParts.join(', ')}
      onPress={() => openDexGrid(dex.id)}
      style={[cardStyles.card, styles.card, style]}
    >
      <PixelArtImage art={getBadgeArt(dex.id)} size={56} isSilhouette={!hasTrophy} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <AppText variant="heading" style={styles.name}>
            {dex.name[language]}
          </AppText>
          <AppText variant="smallNumber">{progress.text}</AppText>
        </View>
        <AppText variant="caption" color={colors.textSecondary} style={styles.game}>
          {dex.gameName[language]}
        </AppText>
        <ProgressBar fraction={progress.fraction} />
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  game: { marginBottom: spacing.sm },
});
