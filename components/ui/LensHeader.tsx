import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { IndicatorLights } from '@/components/ui/IndicatorLights';
import { Lens } from '@/components/ui/Lens';
import { Seam } from '@/components/ui/Seam';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

interface LensHeaderProps {
  /** The bezel, which goes below the lens, or beside it in a short landscape window. */
  children: ReactNode;
  onLensPress?: () => void;
  shouldBlink?: boolean;
  /** A key at the far end from the lens. */
  action?: ReactNode;
}

const SHORT_HALF_HEIGHT = 460;

function getLensSize(windowHeight: number, isTallHalf: boolean): number {
  if (isTallHalf) return 76;
  return windowHeight < 700 ? 46 : 56;
}

/** The first half of a `SplitScreen`: the lens, the three lights and the seam, around `children`. */
export function LensHeader({ children, onLensPress, shouldBlink, action }: LensHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, regions, isSideBySide } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const halfHeight = regions?.first.height ?? height;
  const halfWidth = regions?.first.width ?? width;
  const isBeside = halfHeight < SHORT_HALF_HEIGHT && halfWidth > halfHeight;
  const lensSize = getLensSize(height, isSideBySide && !isBeside);
  const leftInset = insets.left + spacing.edge;
  const seamBottom = lensSize + 7;
  // The seam stays level under a key, where its rise would cross it.
  const seamTop = action ? seamBottom : lensSize * 0.5 + 3;
  const slopeStart = leftInset + lensSize + 62;
  const lens = <Lens size={lensSize} />;

  return (
    <View style={[styles.half, isBeside && styles.row]}>
      <View style={isBeside ? styles.sideControls : [styles.topControls, { height: seamBottom + 2 }]}>
        {!isBeside && (
          <Svg width={halfWidth} height={seamBottom + 4} style={[styles.seam, { left: -leftInset }]}>
            <Seam
              pathData={`M0 ${seamBottom}H${slopeStart}l${(seamBottom - seamTop) * 1.3} ${seamTop - seamBottom}H${halfWidth}`}
            />
          </Svg>
        )}
        {onLensPress ? (
          <HapticPressable accessibilityLabel={t('dex.lens')} onPress={onLensPress}>
            {lens}
          </HapticPressable>
        ) : (
          <View>{lens}</View>
        )}
        <IndicatorLights shouldBlink={shouldBlink} style={[styles.lights, isBeside && styles.column]} />
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column' },
  topControls: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  sideControls: { alignItems: 'center', gap: spacing.md },
  seam: { position: 'absolute', top: 0 },
  lights: { flexGrow: 1 },
});
