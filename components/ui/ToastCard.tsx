import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { colors, displayColors, keyColors, lensColors, shadows } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';
import type { ToastAction, ToastKind } from '@/utils/showToast';

interface ToastCardProps {
  kind: ToastKind;
  message: string;
  action: ToastAction | undefined;
  isVisible: boolean;
}

const KIND_ICONS: Record<ToastKind, { name: IconName; color: string }> = {
  success: { name: 'check-circle', color: displayColors.accent },
  info: { name: 'information', color: lensColors.light },
  error: { name: 'alert-circle', color: keyColors.danger.bottom },
};

export function ToastCard({ kind, message, action, isVisible }: ToastCardProps): ReactElement {
  const { isFolded, isSideBySide, regions } = useDeviceLayout();
  const secondHalfWidth = isFolded && isSideBySide && regions ? regions.second.width : null;

  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.card,
        secondHalfWidth !== null && [styles.besideFold, { width: secondHalfWidth - 2 * spacing.edge }],
      ]}
    >
      <Icon {...KIND_ICONS[kind]} />
      <AppText color={colors.textInverse} style={styles.message}>
        {message}
      </AppText>
      {action && isVisible && (
        <TextButton text={action.label} color={keyColors.primary.top} onPress={handleActionPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 440,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.edge,
    paddingRight: spacing.sm,
    // Separates the card from a green display or the black case.
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  besideFold: { alignSelf: 'flex-end', marginRight: spacing.edge },
  message: { flex: 1, paddingVertical: spacing.sm + 2 },
});
