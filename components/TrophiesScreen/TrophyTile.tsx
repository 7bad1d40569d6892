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
import { formatLocalizedDate } from '@/i18n/dates';
import { colors, trophyColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Trophy } from '@/types/collection';
import type { RegionalDex } from '@/types/creature';

interface TrophyTileProps {
  dex: RegionalDex;
  trophy: Trophy | undefined;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function TrophyTile({ dex, trophy, onPress, style }: TrophyTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const progress = useDexProgress(dex);
  const date = trophy && formatLocalizedDate(trophy.earnedAt, language);
  const status = date
    ? t('collection.trophies.earnedOn', { date })
    : `${t('collection.trophies.notEarned')}, ${progress.accessibilityLabel}`;

  return (
    <HapticPressable
      accessibilityLabel={`${dex.name[language]}, ${dex.gameName[language]}, ${status}`}
      onPress={onPress}
      style={[cardStyles.card, styles.tile, trophy && styles.earnedTile, style]}
    >
      <PixelArtImage art={getBadgeArt(dex.id)} size={96} isSilhouette={!trophy} />
      <AppText variant="heading" align="center">
        {dex.name[language]}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} align="center" style={styles.game}>
        {dex.gameName[language]}
      </AppText>
      <AppText
        variant={date ? 'smallLabel' : 'smallNumber'}
        color={date ? colors.success : colors.textSecondary}
        align="center"
      >
        {date ?? progress.text}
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
