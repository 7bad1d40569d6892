import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabSelection } from '@/components/DataScreen/tabs';
import { useTabLabels } from '@/components/DataScreen/useTabLabels';
import { Key } from '@/components/ui/Key';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

/** From this width, six labelled keys fit on one row. */
const WIDE_HALF_WIDTH = 680;
/** Below this height, two rows of keys would leave too little height for the content, so one row shows icons only. */
const SHORT_HALF_HEIGHT = 400;

export function TabKeys({ selectedIndex, onSelect }: TabSelection): ReactElement {
  const layout = useDeviceLayout();
  const { width, height } = layout.regions?.second ?? layout;
  const isWide = width >= WIDE_HALF_WIDTH;
  const hasText = isWide || height >= SHORT_HALF_HEIGHT;
  return (
    <View role="tablist" style={styles.keys}>
      {useTabLabels().map(({ text, accessibilityLabel, icon }, index) => (
        <Key
          key={text}
          role="tab"
          aria-selected={index === selectedIndex}
          accessibilityLabel={accessibilityLabel}
          tone={index === selectedIndex ? 'primary' : 'digit'}
          icon={icon}
          text={hasText ? text : undefined}
          textVariant="smallLabel"
          isStacked={hasText}
          onPress={() => onSelect(index)}
          style={[hasText && styles.labelledKey, hasText && !isWide ? styles.thirdOfRow : styles.sixthOfRow]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  labelledKey: { minHeight: 56 },
  thirdOfRow: { flexGrow: 1, flexBasis: '30%' },
  sixthOfRow: { flex: 1 },
});
