import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Display } from '@/components/ui/Display';
import { Icon } from '@/components/ui/Icon';
import { displayColors, gameColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface ScoreDisplayProps {
  icon: IconName;
  label: string;
  value: number;
  isRecord?: boolean;
}

/** Three large digits would truncate the label. */
const MAX_LARGE_VALUE = 99;

/** A counter on a small green display. It shares the width of a row. */
export function ScoreDisplay({ icon, label, value, isRecord = false }: ScoreDisplayProps): ReactElement {
  const color = isRecord ? gameColors.record : displayColors.text;
  return (
    <Display accessible role="group" accessibilityLabel={`${label}: ${value}`} style={styles.display}>
      <Icon name={isRecord ? 'crown' : icon} size={20} color={color} />
      <AppText
        variant="displayCaption"
        color={isRecord ? color : displayColors.accent}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={value > MAX_LARGE_VALUE ? 'number' : 'largeNumber'} color={color}>
        {value}
      </AppText>
    </Display>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
  },
  label: { flex: 1, letterSpacing: -0.5 },
});
