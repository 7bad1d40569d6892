import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDex } from '@/catalog/dexes';
import { TrophyModal } from '@/components/TrophyModal/TrophyModal';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useIsModalOpen } from '@/hooks/useOpenModals';
import { selectTrophyQueue, trophyDismissed } from '@/redux/collection/slice';

/** iOS drops a modal that is presented while another is open or still fading out. */
const PRESENTATION_DELAY_MS = 450;

/** Shows each newly awarded trophy in turn, above whichever screen is open. */
export function TrophyAnnouncer(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedDexIds = useAppSelector(selectTrophyQueue);
  const isModalOpen = useIsModalOpen();
  const [isPresented, setIsPresented] = useState(false);
  const dex = findDex(queuedDexIds[0] ?? 0);
  const shouldPresent = dex !== undefined && !isModalOpen;

  useEffect(() => {
    if (!shouldPresent) return undefined;
    const timer = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldPresent]);

  function dismissTrophies(dexIds: readonly number[]): void {
    if (dexIds.length === queuedDexIds.length) setIsPresented(false);
    dexIds.forEach((dexId) => dispatch(trophyDismissed(dexId)));
  }

  function handleSeeAll(): void {
    dismissTrophies(queuedDexIds);
    router.navigate('/trophies');
  }

  if (!dex || !isPresented) return null;
  return (
    <TrophyModal
      dex={dex}
      action={{ text: t('collection.trophies.seeAll'), onPress: handleSeeAll }}
      closeText={t(queuedDexIds.length > 1 ? 'collection.trophies.next' : 'common.close')}
      onClose={() => dismissTrophies([dex.id])}
    />
  );
}
