import { Camera } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';

export type CameraPermission = 'checking' | 'prompting' | 'granted' | 'denied';

/** Prompts at most once per screen, and reads the permission again whenever `isActive` returns, as from Settings. */
export function useCameraPermission(isActive: boolean): CameraPermission {
  const [permission, setPermission] = useState<CameraPermission>('checking');
  const hasPrompted = useRef(false);

  useEffect(() => {
    async function obtainPermission(): Promise<boolean> {
      const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
      if (granted || !canAskAgain || hasPrompted.current) return granted;
      hasPrompted.current = true;
      setPermission('prompting');
      return (await Camera.requestCameraPermissionsAsync()).granted;
    }

    if (!isActive) return;
    obtainPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [isActive]);

  return permission;
}
