import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { formatNumber } from '@/domain/units';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface ProgressSummaryProps {
  amount: number;
  total: number;
  caption: string;
  icon: IconName;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const RING_SIZE = 68;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH } as const;

/** A card with a progress ring and "amount of total". */
export function ProgressSummary({ amount, total, caption, icon, style, children }: ProgressSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.summary}>
        <View aria-hidden style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
            <Circle {...RING} stroke={colors.border} />
            {amount > 0 && (
              <Circle
                {...RING}
                stroke={colors.successBright}
                strokeLinecap="round"
                strokeDasharray={[(CIRCUMFERENCE * amount) / total, CIRCUMFERENCE]}
              />
            )}
          </Svg>
          <Icon name={icon} size={26} color={amount > 0 ? colors.success : colors.borderStrong} />
        </View>
        <View accessible style={styles.labels}>
          <AppText variant="title">
            {t('collection.countOfTotal', {
              amount: formatNumber(amount, language),
              total: formatNumber(total, language),
            })}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {caption}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  summary: { flexGrow: 3, flexBasis: 260, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  labels: { flex: 1 },
});
