import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { TabSelection } from '@/components/DataScreen/tabs';
import { useTabLabels } from '@/components/DataScreen/useTabLabels';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

/** A scrolling row of tabs that keeps the selected one centred. */
export function TabBar({ selectedIndex, onSelect }: TabSelection): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useMeasuredSize();
  const [tabCenters, setTabCenters] = useState<Partial<Record<number, number>>>({});
  const scrollOffset = Math.max((tabCenters[selectedIndex] ?? 0) - width / 2, 0);

  useEffect(() => {
    if (width > 0) scrollView.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset, width]);

  function handleTabLayout(index: number, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setTabCenters((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {useTabLabels().map(({ text, accessibilityLabel, icon, isLocked }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? colors.textInverse : colors.textSecondary;
        return (
          <HapticPressable
            key={text}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={accessibilityLabel}
            onPress={() => onSelect(index)}
            onLayout={(event) => handleTabLayout(index, event)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {isLocked && <Icon name={icon} size={14} color={color} />}
              <AppText variant="label" color={color}>
                {text}
              </AppText>
            </View>
          </HapticPressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { paddingHorizontal: spacing.edge, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.textPrimary },
});
