import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { StillCamera } from '@/services/frameSource';

interface CameraPreviewProps {
  /** Null until the camera is ready to capture. */
  ref: Ref<StillCamera | null>;
  isTorchOn: boolean;
  onError: () => void;
}

/** The smallest size that covers the model's input on both platforms. The default is the sensor's full resolution. */
const PICTURE_SIZE = '640x480';

export function CameraPreview({ ref, isTorchOn, onError }: CameraPreviewProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle<StillCamera | null, StillCamera | null>(ref, () => (isReady ? camera.current : null), [isReady]);

  return (
    <CameraView
      ref={camera}
      testID="camera-preview"
      facing="back"
      pictureSize={PICTURE_SIZE}
      // Android would flash the whole window on every frame.
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={() => setIsReady(true)}
      onMountError={onError}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
