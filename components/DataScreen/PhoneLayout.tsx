import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from '@/components/DataScreen/TabBar';
import { TabPager } from '@/components/DataScreen/TabPager';
import type { DataLayoutProps } from '@/components/DataScreen/tabs';
import { CaseSurface } from '@/components/ui/CaseSurface';
import { CreatureScreen } from '@/components/ui/CreatureScreen';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const SHORT_WINDOW_HEIGHT = 700;
const SCREEN_HEIGHT = 148;
const SHORT_SCREEN_HEIGHT = 128;

/** The creature on the case and the tabs on a sheet: above each other in portrait, side by side in landscape. */
export function PhoneLayout({ creature, onStep, ...selection }: DataLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isSideBySide, height } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const caseInsets = {
    paddingTop: insets.top + spacing.xs,
    paddingLeft: insets.left + spacing.edge,
    paddingRight: (isSideBySide ? 0 : insets.right) + spacing.edge,
    paddingBottom: (isSideBySide ? insets.bottom : 0) + spacing.md,
  };
  const portraitScreenHeight = height < SHORT_WINDOW_HEIGHT ? SHORT_SCREEN_HEIGHT : SCREEN_HEIGHT;

  return (
    <CaseSurface style={isSideBySide && styles.row}>
      <View style={[styles.creatureArea, caseInsets, isSideBySide && styles.creatureColumn]}>
        <ScreenHeader
          title={t('data.title')}
          actions={
            <>
              <IconButton icon="chevron-left" accessibilityLabel={t('dex.previous')} onPress={() => onStep(-1)} />
              <IconButton icon="chevron-right" accessibilityLabel={t('dex.next')} onPress={() => onStep(1)} />
            </>
          }
        />
        <View style={[styles.screen, isSideBySide && styles.landscapeScreen]}>
          <CreatureScreen
            creature={creature}
            hasMeasurements={false}
            minHeight={isSideBySide ? undefined : portraitScreenHeight}
          />
        </View>
      </View>
      <View
        style={[
          styles.sheet,
          isSideBySide && [styles.landscapeSheet, { marginTop: insets.top + spacing.sm, paddingRight: insets.right }],
        ]}
      >
        <TabBar {...selection} />
        <TabPager {...selection} />
      </View>
    </CaseSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  creatureArea: { gap: spacing.xs },
  creatureColumn: { width: '37%' },
  screen: { overflow: 'hidden', borderWidth: 2, borderColor: colors.textPrimary, borderRadius: radii.card },
  landscapeScreen: { flex: 1 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  landscapeSheet: { borderTopRightRadius: 0 },
});
