import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAllDexes } from '@/catalog/dexes';
import { PlusGate } from '@/components/PlusScreen/PlusGate';
import { DexCard } from '@/components/TrackerScreen/DexCard';
import { TrackerTotal } from '@/components/TrackerScreen/TrackerTotal';
import { IconButton } from '@/components/ui/IconButton';
import { SheetGrid } from '@/components/ui/SheetGrid';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';

const CARD_MARGIN = 5;

export function TrackerScreen(): ReactElement {
  const { t } = useTranslation();
  const { isSideBySide } = useDeviceLayout();
  const trophiesButton = (
    <IconButton icon="trophy" accessibilityLabel={t('menu.trophies')} onPress={() => router.navigate('/trophies')} />
  );
  return (
    <PlusGate feature="tracker" title={t('menu.tracker')}>
      <SheetScreen title={t('menu.tracker')} actions={trophiesButton}>
        <SheetGrid
          data={getAllDexes()}
          numColumns={isSideBySide ? 2 : 1}
          cellMargin={CARD_MARGIN}
          ListHeaderComponent={<TrackerTotal style={styles.card} />}
          renderItem={({ item }) => <DexCard dex={item} style={styles.card} />}
        />
      </SheetScreen>
    </PlusGate>
  );
}

const styles = StyleSheet.create({
  card: { margin: CARD_MARGIN },
});
