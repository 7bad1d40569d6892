import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { ToastCard } from '@/components/ui/ToastCard';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import type { ToastAction, ToastKind } from '@/utils/showToast';

/** Keeps a toast below a screen's back arrow and header actions. */
const HEADER_CLEARANCE = MIN_TOUCH_SIZE + spacing.lg;

function createRenderer(kind: ToastKind): ToastConfig[string] {
  return function renderToast({ text1, isVisible, props }: ToastConfigParams<{ action?: ToastAction }>) {
    return text1 ? <ToastCard kind={kind} message={text1} action={props.action} isVisible={isVisible} /> : null;
  };
}

const toastConfig: ToastConfig = {
  success: createRenderer('success'),
  info: createRenderer('info'),
  error: createRenderer('error'),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} bottomOffset={insets.bottom + spacing.lg} />
  );
}
