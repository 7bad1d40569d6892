import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TabKeys } from '@/components/DataScreen/TabKeys';
import { TabPager } from '@/components/DataScreen/TabPager';
import type { DataLayoutProps } from '@/components/DataScreen/tabs';
import { FavouriteButton } from '@/components/DexScreen/FavouriteButton';
import { Bezel } from '@/components/ui/Bezel';
import { CreatureScreen } from '@/components/ui/CreatureScreen';
import { Key } from '@/components/ui/Key';
import { LensHeader } from '@/components/ui/LensHeader';
import { SplitScreen } from '@/components/ui/SplitScreen';
import { navigateBack } from '@/hooks/useNavigationActions';
import { useCasePalette } from '@/hooks/useSettings';
import { colors, shadows } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

/** The panel is already inside the safe area, so its lists need no padding for the home bar. */
const PANEL_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The creature on one half of the fold, and on the other the tabs, with the keypad as their keys. */
export function FoldedLayout({ creature, onStep, ...selection }: DataLayoutProps): ReactElement {
  const { t } = useTranslation();
  const palette = useCasePalette();
  return (
    <SplitScreen
      first={
        <>
          <LensHeader onLensPress={() => router.navigate('/scan')}>
            <Bezel>
              <CreatureScreen creature={creature} action={<FavouriteButton creature={creature} />} />
            </Bezel>
          </LensHeader>
          <View style={styles.keyRow}>
            <Key
              tone="dark"
              icon="arrow-left"
              accessibilityLabel={t('common.back')}
              onPress={navigateBack}
              style={styles.backKey}
            />
            <Key
              icon="chevron-left"
              accessibilityLabel={t('dex.previous')}
              onPress={() => onStep(-1)}
              style={styles.stepKey}
            />
            <Key
              icon="chevron-right"
              accessibilityLabel={t('dex.next')}
              onPress={() => onStep(1)}
              style={styles.stepKey}
            />
          </View>
        </>
      }
      second={
        <>
          <View style={[styles.panel, { borderColor: palette.seam }]}>
            <SafeAreaInsetsContext value={PANEL_INSETS}>
              <TabPager {...selection} />
            </SafeAreaInsetsContext>
          </View>
          <TabKeys {...selection} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  keyRow: { height: 50, flexDirection: 'row', gap: spacing.sm - 2 },
  backKey: { flex: 2 },
  stepKey: { flex: 3 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.bezel,
    backgroundColor: colors.background,
    boxShadow: shadows.bottomEdge,
  },
});
