import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDex } from '@/catalog/dexes';
import { DexChecklist } from '@/components/DexGridScreen/DexChecklist';
import { PlusGate } from '@/components/PlusScreen/PlusGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { SheetScrollView } from '@/components/ui/SheetScrollView';

export function DexGridScreen({ dexId }: { dexId: number }): ReactElement {
  const { t } = useTranslation();
  const dex = findDex(dexId);
  return (
    <PlusGate feature="tracker" title={t('menu.tracker')}>
      {dex ? (
        <DexChecklist key={dex.id} dex={dex} />
      ) : (
        <SheetScreen title={t('menu.tracker')}>
          <SheetScrollView>
            <EmptyState
              picture="map-search"
              title={t('collection.tracker.unknownTitle')}
              message={t('collection.tracker.unknownMessage')}
              action={{ text: t('collection.tracker.open'), onPress: () => router.dismissTo('/tracker') }}
            />
          </SheetScrollView>
        </SheetScreen>
      )}
    </PlusGate>
  );
}
