import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRegionName } from '@/catalog/names';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { AppText } from '@/components/ui/AppText';
import { FilterChip } from '@/components/ui/FilterChip';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { getOriginRegions, getPlayableRegions, type QuizRegion } from '@/domain/quizPools';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCasePalette, useLanguage } from '@/hooks/useSettings';
import { useSpeech } from '@/hooks/useSpeech';
import { changeRegion } from '@/redux/quiz/thunks';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

/** The header button that names the selected region, and the sheet that it opens. */
export function RegionFilter({ region }: { region: QuizRegion }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const palette = useCasePalette();
  const { stop } = useSpeech();
  const [isOpen, setIsOpen] = useState(false);

  function getRegionTitle(option: QuizRegion): string {
    if (option === 'all') return t('browse.allRegions');
    return getOriginRegions(option)
      .map((originRegion) => getRegionName(originRegion, language))
      .join(' · ');
  }

  function handleSelect(option: QuizRegion): void {
    setIsOpen(false);
    stop();
    dispatch(changeRegion(option));
  }

  return (
    <>
      <HapticPressable
        accessibilityLabel={t('games.regionLabel', { region: getRegionTitle(region) })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.button}>
          <Icon name="map-marker" size={16} color={palette.text} />
          <AppText variant="smallLabel" color={palette.text}>
            {getRegionTitle(region)}
          </AppText>
          <Icon name="chevron-down" size={18} color={palette.text} />
        </View>
      </HapticPressable>
      {isOpen && (
        <BottomSheet title={t('browse.region')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" accessibilityLabel={t('browse.region')} style={styles.options}>
            {getPlayableRegions().map((option) => (
              <FilterChip
                key={option}
                label={getRegionTitle(option)}
                isSelected={option === region}
                onPress={() => handleSelect(option)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginRight: spacing.sm },
  button: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.shade,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
