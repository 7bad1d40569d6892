import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import { loadPrices } from '@/redux/storefront/thunks';
import type { PricesResult } from '@/services/billing';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

/** Says why there are no prices, and offers to ask the store again. */
export function StoreNotice({ pricesResult }: { pricesResult: PricesResult | null }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = pricesResult?.status === 'offline';
  const hasFailed = isOffline || pricesResult?.status === 'failure';
  const message = t(isOffline ? 'common.needsConnection' : 'plus.pricesFailure');
  useAnnouncement(hasFailed ? message : null);
  if (!hasFailed) return null;
  return (
    <View role="alert" style={styles.notice}>
      <Icon name={isOffline ? 'wifi-off' : 'alert-circle'} size={20} color={colors.danger} />
      <AppText variant="label" color={colors.danger} style={styles.message}>
        {message}
      </AppText>
      <TextButton text={t('common.retry')} color={colors.danger} onPress={() => void dispatch(loadPrices())} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.display,
    backgroundColor: colors.dangerSurface,
  },
  message: { flex: 1 },
});
