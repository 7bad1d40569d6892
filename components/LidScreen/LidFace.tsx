import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { CaseSurface } from '@/components/ui/CaseSurface';
import { Hinge } from '@/components/ui/Hinge';
import { IndicatorLights } from '@/components/ui/IndicatorLights';
import { Lens } from '@/components/ui/Lens';
import { Seam } from '@/components/ui/Seam';
import { getLidLayout } from '@/domain/lidLayout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useCasePalette } from '@/hooks/useSettings';
import { selectCutout } from '@/redux/fold/slice';
import { colors, keyColors, shadows } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const HINGE_THICKNESS = 28;
const WORDMARK = 'CHATTERDEX';

/** The outside of the closed device. */
export const LidFace = memo(function LidFace(): ReactElement {
  const { t } = useTranslation();
  const palette = useCasePalette();
  const size = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const { lens, lights, seam } = getLidLayout(size, insets, useAppSelector(selectCutout));
  const seamRise = seam.lowY - seam.highY;

  return (
    <CaseSurface>
      <View style={[styles.door, { top: seam.highY }]}>
        <View
          style={[
            styles.doorFace,
            { paddingLeft: insets.left + spacing.lg, paddingBottom: insets.bottom + spacing.xxl },
          ]}
        >
          <View style={styles.titleRow}>
            <Svg width={28} height={42} viewBox="0 0 28 42">
              <Path d="M1 5L27 23L1 41Z" fill={palette.seam} opacity={0.6} />
              <Path
                d="M1 2L27 20L1 38Z"
                fill={keyColors.primary.bottom}
                stroke={keyColors.primary.edge}
                strokeLinejoin="round"
              />
            </Svg>
            <View style={styles.title}>
              <AppText variant="wordmark" color={palette.text} maxFontScale={1} style={styles.wordmark}>
                {WORDMARK}
              </AppText>
              <AppText variant="heading" color={palette.text}>
                {t('lid.open')}
              </AppText>
            </View>
          </View>
          <View style={[styles.slot, { backgroundColor: palette.seam }]} />
        </View>
        <Hinge isVertical thickness={HINGE_THICKNESS} />
      </View>
      <Svg width={size.width} height={seam.lowY + 4} style={styles.positioned}>
        <Seam pathData={`M0 ${seam.lowY}H${seam.slopeX}l${seamRise * 1.3} ${-seamRise}H${size.width}`} />
      </Svg>
      <IndicatorLights style={[styles.positioned, { left: lights.x, top: lights.y }]} />
      <View
        testID="lid-lens"
        style={[styles.positioned, { left: lens.centerX - lens.size / 2, top: lens.centerY - lens.size / 2 }]}
      >
        <Lens size={lens.size} />
      </View>
    </CaseSurface>
  );
});

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  door: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  doorFace: { flex: 1, alignItems: 'center' },
  titleRow: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  title: { flex: 1, alignItems: 'center', gap: spacing.xs },
  wordmark: { textShadowColor: colors.shade, textShadowOffset: { width: 0, height: 3 }, textShadowRadius: 1 },
  slot: { width: 160, height: 15, borderRadius: radii.pill, boxShadow: `${shadows.recessed}, ${shadows.bottomEdge}` },
});
