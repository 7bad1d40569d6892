import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  keyPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(intent: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibrator rejects the call; the action itself is unaffected.
  HAPTIC_EFFECTS[intent]().catch(() => undefined);
}
