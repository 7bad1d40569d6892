import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getBadgeArt } from '@/assets/badges';
import { AppText } from '@/components/ui/AppText';
import { cardStyles } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { PixelArtImage } from '@/components/ui/PixelArtImage';
import { useDexProgress } from '@/hooks/useDexProgress';
import { useLanguage } from '@/hooks/useSettings';
import { colors, trophyColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { RegionalDex } from '@/types/creature';

interface TrophyTileProps {
  dex: RegionalDex;
  /** The formatted date of the trophy, if it is earned. */
  earnedDate: string | undefined;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function TrophyTile({ dex, earnedDate, onPress, style }: TrophyTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const progress = useDexProgress(dex);
  const status = earnedDate
    ? t('collection.trophies.earnedOn', { date: earnedDate })
    : `${t('collection.trophies.notEarned')}, ${progress.accessibilityLabel}`;

  return (
    <HapticPressable
      accessibilityLabel={`${dex.name[language]}, ${dex.gameName[language]}, ${status}`}
      onPress={onPress}
      style={[cardStyles.card, styles.tile, earnedDate !== undefined && styles.earnedTile, style]}
    >
      <PixelArtImage art={getBadgeArt(dex.id)} size={96} isSilhouette={earnedDate === undefined} />
      <AppText variant="heading" align="center">
        {dex.name[language]}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} align="center" style={styles.game}>
        {dex.gameName[language]}
      </AppText>
      <AppText
        variant={earnedDate ? 'smallLabel' : 'smallNumber'}
        color={earnedDate ? colors.success : colors.textSecondary}
        align="center"
      >
        {earnedDate ?? progress.text}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm + 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  earnedTile: { borderColor: trophyColors.rays, backgroundColor: trophyColors.surface },
  game: { flexGrow: 1 },
});
