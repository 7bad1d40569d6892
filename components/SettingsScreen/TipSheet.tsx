import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { StoreNotice } from '@/components/PlusScreen/StoreNotice';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePrices } from '@/hooks/usePlus';
import { sendTip } from '@/redux/storefront/thunks';
import type { TipSize } from '@/services/billing';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const TIPS = [
  { size: 'small', icon: 'candy' },
  { size: 'medium', icon: 'coffee' },
  { size: 'large', icon: 'cake-variant' },
] as const;

export function TipSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pricesResult = usePrices();

  function handleTip(size: TipSize): void {
    // The result is a toast, which a modal would cover.
    onClose();
    void dispatch(sendTip(size));
  }

  return (
    <BottomSheet title={t('plus.tip')} onClose={onClose}>
      <AppText color={colors.textSecondary} align="center">
        {t('plus.tipMessage')}
      </AppText>
      {pricesResult === null && (
        <ActivityIndicator accessibilityLabel={t('plus.waiting')} color={colors.textSecondary} />
      )}
      <StoreNotice pricesResult={pricesResult} />
      {pricesResult?.status === 'success' && (
        <Card style={styles.card}>
          {TIPS.map(({ size, icon }) => (
            <ListRow
              key={size}
              icon={icon}
              title={t(`plus.tipSizes.${size}`)}
              subtitle={pricesResult.prices.tips[size]}
              onPress={() => handleTip(size)}
            />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
});
