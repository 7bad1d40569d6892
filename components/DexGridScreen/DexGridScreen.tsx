import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDex } from '@/catalog/dexes';
import { DexChecklist } from '@/components/DexGridScreen/DexChecklist';
import { PlusGate } from '@/components/PlusScreen/PlusGate';
import { SheetEmptyState } from '@/components/ui/SheetEmptyState';
import { SheetScreen } from '@/components/ui/SheetScreen';

export function DexGridScreen({ dexId }: { dexId: number }): ReactElement {
  const { t } = useTranslation();
  const dex = findDex(dexId);
  return (
    <PlusGate feature="tracker" title={t('menu.tracker')}>
      {dex ? (
        <DexChecklist key={dex.id} dex={dex} />
      ) : (
        <SheetScreen title={t('menu.tracker')}>
          <SheetEmptyState
            picture="map-search"
            title={t('collection.tracker.unknownTitle')}
            message={t('collection.tracker.unknownMessage')}
            action={{ text: t('collection.tracker.open'), onPress: () => router.dismissTo('/tracker') }}
          />
        </SheetScreen>
      )}
    </PlusGate>
  );
}
