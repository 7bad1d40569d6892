import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoreNotice } from '@/components/PlusScreen/StoreNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { usePrices } from '@/hooks/usePlus';
import { selectIsStoreBusy } from '@/redux/storefront/slice';
import { purchasePlus, restorePurchase } from '@/redux/storefront/thunks';
import { spacing } from '@/theme/metrics';

export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pricesResult = usePrices();
  const isBusy = useAppSelector(selectIsStoreBusy);
  const unlockText =
    pricesResult?.status === 'success' ? t('plus.unlockFor', { price: pricesResult.prices.plus }) : t('plus.unlock');
  return (
    <View style={styles.actions}>
      <StoreNotice pricesResult={pricesResult} />
      <ActionButton
        text={isBusy ? t('plus.waiting') : unlockText}
        disabled={isBusy}
        onPress={() => void dispatch(purchasePlus())}
      />
      <TextButton text={t('plus.restore')} disabled={isBusy} onPress={() => void dispatch(restorePurchase())} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
