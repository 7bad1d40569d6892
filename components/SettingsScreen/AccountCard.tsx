import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncRow } from '@/components/SettingsScreen/SyncRow';
import { TipSheet } from '@/components/SettingsScreen/TipSheet';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openPlusScreen, useHasPlus } from '@/hooks/usePlus';
import { restorePurchase } from '@/redux/storefront/thunks';
import { spacing } from '@/theme/metrics';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  const [isTipSheetOpen, setIsTipSheetOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <SyncRow />
      <ListRow icon="star" title={t(hasPlus ? 'plus.ownedTitle' : 'plus.unlock')} onPress={openPlusScreen} />
      <ListRow icon="restore" title={t('plus.restore')} onPress={() => void dispatch(restorePurchase())} />
      <ListRow icon="hand-heart" title={t('plus.tip')} onPress={() => setIsTipSheetOpen(true)} />
      <ListRow icon="information" title={t('credits.title')} onPress={() => router.navigate('/credits')} />
      {isTipSheetOpen && <TipSheet onClose={() => setIsTipSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
