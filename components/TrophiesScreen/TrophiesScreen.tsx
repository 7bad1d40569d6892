import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findDex, getAllDexes } from '@/catalog/dexes';
import { PlusGate } from '@/components/PlusScreen/PlusGate';
import { TrophyTile } from '@/components/TrophiesScreen/TrophyTile';
import { TrophyModal } from '@/components/TrophyModal/TrophyModal';
import { ActionButton } from '@/components/ui/ActionButton';
import { ProgressSummary } from '@/components/ui/ProgressSummary';
import { SheetGrid } from '@/components/ui/SheetGrid';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useAppSelector } from '@/hooks/useAppStore';
import { useGridColumnCount } from '@/hooks/useGridColumnCount';
import { openDexGrid } from '@/hooks/useNavigationActions';
import { useLanguage } from '@/hooks/useSettings';
import { formatLocalizedDate } from '@/i18n/dates';
import { selectTrophies } from '@/redux/collection/slice';
import { spacing } from '@/theme/metrics';
import type { Trophy } from '@/types/collection';

const MIN_TILE_WIDTH = 160;

export function TrophiesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const columnCount = useGridColumnCount(MIN_TILE_WIDTH);
  const trophies = useAppSelector(selectTrophies);
  const [openTrophy, setOpenTrophy] = useState<Trophy | null>(null);
  const openTrophyDex = openTrophy && findDex(openTrophy.dexId);

  const trophiesByDexId = new Map(trophies.map((trophy) => [trophy.dexId, trophy]));
  // Earned badges come first, so that a new one is in view.
  const tiles = getAllDexes()
    .map((dex) => {
      const trophy = trophiesByDexId.get(dex.id);
      return { dex, trophy, earnedDate: trophy && formatLocalizedDate(trophy.earnedAt, language) };
    })
    .sort((first, second) => (second.trophy?.earnedAt ?? '').localeCompare(first.trophy?.earnedAt ?? ''));

  function handleOpenDex(dexId: number): void {
    setOpenTrophy(null);
    openDexGrid(dexId);
  }

  const summary = (
    <ProgressSummary
      amount={trophies.length}
      total={tiles.length}
      caption={t(trophies.length > 0 ? 'collection.trophies.earned' : 'collection.trophies.firstUse')}
      icon="trophy"
      style={styles.cell}
    >
      {trophies.length === 0 && (
        <ActionButton
          text={t('collection.tracker.open')}
          onPress={() => router.dismissTo('/tracker')}
          style={styles.action}
        />
      )}
    </ProgressSummary>
  );

  return (
    <PlusGate feature="trophies" title={t('menu.trophies')}>
      <SheetScreen title={t('menu.trophies')}>
        <SheetGrid
          data={tiles}
          numColumns={columnCount}
          ListHeaderComponent={summary}
          renderItem={({ item: { dex, trophy, earnedDate } }) => (
            <TrophyTile
              dex={dex}
              earnedDate={earnedDate}
              onPress={() => (trophy ? setOpenTrophy(trophy) : openDexGrid(dex.id))}
              style={styles.cell}
            />
          )}
        />
      </SheetScreen>
      {openTrophyDex && (
        <TrophyModal
          dex={openTrophyDex}
          caption={t('collection.trophies.earnedOn', { date: formatLocalizedDate(openTrophy.earnedAt, language) })}
          action={{ text: t('collection.trophies.openDex'), onPress: () => handleOpenDex(openTrophy.dexId) }}
          closeText={t('common.close')}
          onClose={() => setOpenTrophy(null)}
        />
      )}
    </PlusGate>
  );
}

const styles = StyleSheet.create({
  cell: { margin: spacing.xs },
  action: { flexGrow: 1, flexBasis: 240 },
});
