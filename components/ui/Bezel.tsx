import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Deferred } from '@/components/ui/Deferred';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useCasePalette } from '@/hooks/useSettings';
import { bezelColors, colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface BezelProps {
  /** The screen's content, which is clipped to the glass. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const FRAME_WIDTH = 11;
const SHADOW_HEIGHT = 3;
const CHIN_HEIGHT = 27;
const SHORT_CHIN_HEIGHT = 17;
const SHORT_BEZEL_HEIGHT = 260;

/** A rounded rectangle with its bottom left corner cut off. */
function getOutline(width: number, height: number, cutSize: number): string {
  const radius = radii.bezel;
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${radius} 0H${width - radius}${arc} ${width} ${radius}V${height - radius}${arc} ${width - radius} ${height}H${cutSize}L0 ${height - cutSize}V${radius}${arc} ${radius} 0Z`;
}

/** The white frame around the main screen. It fills the free space of its parent. */
export function Bezel({ children, style }: BezelProps): ReactElement {
  const palette = useCasePalette();
  const gradientId = useId();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const chinHeight = height > 0 && height < SHORT_BEZEL_HEIGHT ? SHORT_CHIN_HEIGHT : CHIN_HEIGHT;
  const outline = getOutline(width, height - SHADOW_HEIGHT, chinHeight - 2);
  const chinCenter = height - SHADOW_HEIGHT - chinHeight / 2;
  const grille = [-1, 0, 1].map((line) => `M${width - 62} ${chinCenter + (line * chinHeight) / 6}h42`).join('');

  return (
    <View onLayout={handleLayout} style={[styles.bezel, { paddingBottom: chinHeight + SHADOW_HEIGHT }, style]}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={bezelColors.top} />
              <Stop offset={1} stopColor={bezelColors.bottom} />
            </LinearGradient>
          </Defs>
          <Path d={outline} transform={`translate(0 ${SHADOW_HEIGHT})`} fill={palette.seam} opacity={0.7} />
          <Path d={outline} fill={`url(#${gradientId})`} />
          <Circle cx={42} cy={chinCenter} r={chinHeight / 5} fill={palette.accent} />
          <Path d={grille} stroke={bezelColors.grille} strokeWidth={chinHeight / 14} strokeLinecap="round" />
        </Svg>
      )}
      <View style={styles.glass}>
        <Deferred>{children}</Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: { flex: 1, paddingTop: FRAME_WIDTH, paddingHorizontal: FRAME_WIDTH },
  glass: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.textPrimary,
    borderRadius: radii.display,
    backgroundColor: colors.textPrimary,
  },
});
