import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { cardStyles } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { useLockedLabel } from '@/hooks/useLockedLabel';
import { useOpenFromMenu } from '@/hooks/useNavigationActions';
import { useHasPlus } from '@/hooks/usePlus';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { typeStyles } from '@/theme/typeStyles';

const MENU_ITEMS = [
  { route: 'browse', icon: 'view-grid', color: typeStyles.water.color, needsPlus: false },
  { route: 'quiz', icon: 'help-box', color: typeStyles.electric.color, needsPlus: false },
  { route: 'clues', icon: 'account-voice', color: typeStyles.psychic.color, needsPlus: false },
  { route: 'tracker', icon: 'check-circle', color: typeStyles.grass.color, needsPlus: true },
  { route: 'trophies', icon: 'trophy', color: typeStyles.fire.color, needsPlus: true },
  { route: 'team', icon: 'account-group', color: typeStyles.dragon.color, needsPlus: true },
  { route: 'favourites', icon: 'heart', color: typeStyles.fairy.color, needsPlus: true },
  { route: 'settings', icon: 'cog', color: typeStyles.steel.color, needsPlus: false },
] as const;

export function MenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const openFromMenu = useOpenFromMenu();
  const getLockedLabel = useLockedLabel();

  function handleSelect(route: string): void {
    onClose();
    openFromMenu(`/${route}`);
  }

  return (
    <BottomSheet title={t('menu.title')} isTitleHidden onClose={onClose}>
      <View style={styles.grid}>
        {MENU_ITEMS.map(({ route, icon, color, needsPlus }) => {
          const isLocked = needsPlus && !hasPlus;
          return (
            <HapticPressable
              key={route}
              accessibilityLabel={getLockedLabel(t(`menu.${route}`), isLocked)}
              onPress={() => handleSelect(route)}
              style={[cardStyles.card, styles.item]}
            >
              <IconDisc name={icon} fillColor={color} />
              <AppText variant="label" numberOfLines={2} adjustsFontSizeToFit maxFontScale={1.15} style={styles.label}>
                {t(`menu.${route}`)}
              </AppText>
              {isLocked && (
                <View style={styles.lock}>
                  <Icon name="lock" size={14} color={colors.textSecondary} />
                </View>
              )}
            </HapticPressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  item: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm + 2,
    paddingRight: spacing.xs,
  },
  label: { flex: 1 },
  lock: { position: 'absolute', top: spacing.sm - 2, right: spacing.sm },
});
