import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  isEnabled(): boolean;
}

/** Follows VoiceOver or TalkBack for the lifetime of the app. */
export function createDeviceScreenReader(): ScreenReader {
  let isEnabled = false;
  function handleChange(value: boolean): void {
    isEnabled = value;
  }
  void AccessibilityInfo.isScreenReaderEnabled().then(handleChange);
  AccessibilityInfo.addEventListener('screenReaderChanged', handleChange);
  return { isEnabled: () => isEnabled };
}
