import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getBadgeArt } from '@/assets/badges';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PixelArtImage } from '@/components/ui/PixelArtImage';
import { TextButton } from '@/components/ui/TextButton';
import { useAppStore } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useSettings';
import { selectCaughtCount, selectTrophy } from '@/redux/collection/selectors';
import { selectIsCaught } from '@/redux/collection/slice';
import { markAllCaught } from '@/redux/collection/thunks';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { RegionalDex, RegionalDexEntry } from '@/types/creature';
import { showToast } from '@/utils/showToast';

interface MarkAllButtonProps {
  dex: RegionalDex;
  entries: readonly RegionalDexEntry[];
}

/** Marks `entries` as caught. It asks first if that would earn the trophy, which Undo cannot take back. */
export function MarkAllButton({ dex, entries }: MarkAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useAppStore();
  const [unconfirmedIds, setUnconfirmedIds] = useState<number[] | null>(null);

  function handleConfirm(creatureIds: number[]): void {
    setUnconfirmedIds(null);
    void store.dispatch(markAllCaught(dex.id, creatureIds));
  }

  function handlePress(): void {
    // The keyboard would cover the Undo toast.
    Keyboard.dismiss();
    const state = store.getState();
    const missingIds = entries.map(({ creatureId }) => creatureId).filter((id) => !selectIsCaught(state, dex.id, id));
    const completesDex = selectCaughtCount(state, dex.id) + missingIds.length === dex.entries.length;
    if (missingIds.length === 0) showToast('info', t('collection.grid.nothingToMark'));
    else if (completesDex && !selectTrophy(state, dex.id)) setUnconfirmedIds(missingIds);
    else handleConfirm(missingIds);
  }

  return (
    <>
      <IconButton icon="check-all" accessibilityLabel={t('collection.grid.markAll')} onPress={handlePress} />
      {unconfirmedIds && (
        <BottomSheet
          title={t('collection.grid.confirmTitle', { name: dex.name[language] })}
          onClose={() => setUnconfirmedIds(null)}
        >
          <View style={styles.explanation}>
            <PixelArtImage art={getBadgeArt(dex.id)} size={72} isSilhouette />
            <AppText color={colors.textSecondary} style={styles.message}>
              {t('collection.grid.confirmMessage', { count: unconfirmedIds.length })}
            </AppText>
          </View>
          <ActionButton text={t('collection.grid.confirm')} onPress={() => handleConfirm(unconfirmedIds)} />
          <TextButton text={t('common.cancel')} onPress={() => setUnconfirmedIds(null)} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.xs },
  message: { flex: 1 },
});
