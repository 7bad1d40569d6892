import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

/** Shows the translated `message` and announces it to screen readers. */
export function showToast(kind: ToastKind, message: string, action?: ToastAction): void {
  Toast.show({
    type: kind,
    text1: message,
    props: { action },
    position: action ? 'bottom' : 'top',
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
