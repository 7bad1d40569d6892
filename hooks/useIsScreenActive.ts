import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** True while the screen has focus and the app is not in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => setIsInBackground(status === 'background'));
    return () => subscription.remove();
  }, []);

  return isFocused && !isInBackground;
}
