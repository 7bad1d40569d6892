import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraPreview } from '@/components/ScanScreen/CameraPreview';
import { LensFrame } from '@/components/ScanScreen/LensFrame';
import { LensShutter } from '@/components/ScanScreen/LensShutter';
import { PrivacyNote } from '@/components/ScanScreen/PrivacyNote';
import { PROBLEM_ICONS, ProblemPanel, type ScanProblem } from '@/components/ScanScreen/ProblemPanel';
import { ResultPanel } from '@/components/ScanScreen/ResultPanel';
import { ScanSweep } from '@/components/ScanScreen/ScanSweep';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SplitScreen } from '@/components/ui/SplitScreen';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useReturnToEntry } from '@/hooks/useNavigationActions';
import { useOuterDisplayLight } from '@/hooks/useOuterDisplayLight';
import { useScanLoop } from '@/hooks/useScanLoop';
import type { StillCamera } from '@/services/frameSource';
import type { ScanFailure } from '@/services/scanLoop';
import { spacing } from '@/theme/metrics';
import { playHaptic } from '@/utils/haptics';

/** The share of a portrait phone's height that the results take. */
const PORTRAIT_RESULTS_RATIO = 0.44;
const MIN_RESULTS_HEIGHT = 300;

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const { height } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const openEntry = useReturnToEntry();
  const isActive = useIsScreenActive();
  const permission = useCameraPermission(isActive);
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const readyCamera = useRef<StillCamera>(null);

  const problem: ScanProblem | null = permission === 'prompting' || permission === 'denied' ? permission : failure;
  const isScanning = isActive && permission === 'granted' && failure === null;
  const scan = useScanLoop({
    isEnabled: isScanning,
    getCamera: () => readyCamera.current,
    onMatch(creatureId) {
      playHaptic('success');
      openEntry(creatureId);
    },
    onFailure: setFailure,
  });
  useOuterDisplayLight(isScanning);

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
      accessibilityLabel={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <SplitScreen
      portraitSecondStyle={{
        height: Math.max(height * PORTRAIT_RESULTS_RATIO, MIN_RESULTS_HEIGHT) + insets.bottom / 2,
      }}
      first={
        <>
          <ScreenHeader title={t('scan.title')} actions={isScanning && torchButton} />
          <LensFrame holdStartTimeMs={scan?.hold?.startTimeMs ?? null}>
            {isScanning && (
              <CameraPreview ref={readyCamera} isTorchOn={isTorchOn} onError={() => setFailure('camera')} />
            )}
            {scan && !scan.hold && <ScanSweep />}
            <LensShutter isOpen={scan !== null} icon={problem ? PROBLEM_ICONS[problem] : 'dots-horizontal'} />
          </LensFrame>
        </>
      }
      second={
        <View style={styles.results}>
          {problem ? (
            <ProblemPanel problem={problem} onRetry={() => setFailure(null)} />
          ) : (
            <ResultPanel scan={scan} onOpen={openEntry} />
          )}
          <PrivacyNote />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  results: { flex: 1, maxHeight: 480, marginVertical: 'auto', gap: spacing.sm },
});
