import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DescriptionDisplay } from '@/components/DexScreen/DescriptionDisplay';
import { EntryScreen } from '@/components/DexScreen/EntryScreen';
import { FunctionKeys } from '@/components/DexScreen/FunctionKeys';
import { Keypad } from '@/components/DexScreen/Keypad';
import { NameSearch } from '@/components/DexScreen/NameSearch';
import { Readout } from '@/components/DexScreen/Readout';
import { Bezel } from '@/components/ui/Bezel';
import { Deferred } from '@/components/ui/Deferred';
import { Display } from '@/components/ui/Display';
import { Key } from '@/components/ui/Key';
import { LensHeader } from '@/components/ui/LensHeader';
import { SplitScreen } from '@/components/ui/SplitScreen';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { navigateBack } from '@/hooks/useNavigationActions';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

interface DexDeviceProps {
  /** False under the opening lid, where both screens are dark. */
  isPowered: boolean;
  hasBackKey?: boolean;
}

const TALL_HALF_HEIGHT = 600;
const TALL_WINDOW_HEIGHT = 760;

export const DexDevice = memo(function DexDevice({ isPowered, hasBackKey = false }: DexDeviceProps): ReactElement {
  const { t } = useTranslation();
  const { height, regions } = useDeviceLayout();
  const isTallHalf = regions !== null && regions.second.height >= TALL_HALF_HEIGHT;
  const isSpacious = isTallHalf || height >= TALL_WINDOW_HEIGHT;
  const keyHeight = isSpacious ? 50 : MIN_TOUCH_SIZE;
  const displayStyle = regions ? styles.flexibleDisplay : { height: Math.min(Math.max(height * 0.155, 100), 200) };

  return (
    <SplitScreen
      hasPortraitHinge
      first={
        <LensHeader
          shouldBlink={isPowered}
          onLensPress={() => router.navigate('/scan')}
          action={
            hasBackKey && (
              <Key tone="dark" icon="arrow-left" accessibilityLabel={t('common.back')} onPress={navigateBack} />
            )
          }
        >
          <Bezel>{isPowered && <EntryScreen />}</Bezel>
        </LensHeader>
      }
      second={
        <>
          <Display style={displayStyle}>
            {isPowered && (
              <Deferred>
                <DescriptionDisplay isLarge={isTallHalf} />
              </Deferred>
            )}
          </Display>
          <View style={styles.searchRow}>
            <NameSearch />
            <Readout />
          </View>
          <View style={styles.keys}>
            <Keypad hasPhoneLayout={isTallHalf} keyHeight={keyHeight} />
            <FunctionKeys keyHeight={keyHeight} />
          </View>
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  flexibleDisplay: { flex: 1 },
  searchRow: { flexDirection: 'row', gap: spacing.sm - 2 },
  keys: { gap: spacing.sm - 2 },
});
