import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingLabel } from '@/components/SettingsScreen/SettingLabel';
import { Card } from '@/components/ui/Card';
import { CaseSwatch } from '@/components/ui/CaseSwatch';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLockedLabel } from '@/hooks/useLockedLabel';
import { useHasPlus, usePlusGuard } from '@/hooks/usePlus';
import { selectActiveCaseColor } from '@/redux/settings/selectors';
import { settingsChanged } from '@/redux/settings/slice';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';
import { CASE_COLORS, FREE_CASE_COLOR, type CaseColor } from '@/types/settings';

export function CaseColorCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  const runPaidAction = usePlusGuard();
  const getLockedLabel = useLockedLabel();
  const activeColor = useAppSelector(selectActiveCaseColor);

  function handleSelect(caseColor: CaseColor): void {
    if (caseColor !== activeColor) runPaidAction(() => dispatch(settingsChanged({ caseColor })));
  }

  return (
    <Card style={styles.card}>
      <SettingLabel text={t('plus.caseColor')} />
      <View role="radiogroup" accessibilityLabel={t('plus.caseColor')} style={styles.options}>
        {CASE_COLORS.map((caseColor) => {
          const isSelected = caseColor === activeColor;
          const isLocked = !hasPlus && caseColor !== FREE_CASE_COLOR;
          const unselectedIcon = isLocked ? 'lock' : undefined;
          return (
            <HapticPressable
              key={caseColor}
              role="radio"
              accessibilityLabel={getLockedLabel(t(`plus.caseColors.${caseColor}`), isLocked)}
              aria-checked={isSelected}
              onPress={() => handleSelect(caseColor)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <CaseSwatch caseColor={caseColor} size={36} icon={isSelected ? 'check-bold' : unselectedIcon} />
              </View>
            </HapticPressable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  // Eight 44-point targets do not fit one row of a phone.
  option: { width: '25%', minHeight: MIN_TOUCH_SIZE + spacing.xs, alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.textPrimary },
});
