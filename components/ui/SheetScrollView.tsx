import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSheetContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';

export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const contentStyle = useSheetContentStyle();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
