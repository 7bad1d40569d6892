import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaseSurface } from '@/components/ui/CaseSurface';
import { Deferred } from '@/components/ui/Deferred';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, shadows } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

interface SheetScreenProps extends ComponentProps<typeof ScreenHeader> {
  /** Sits on the case between the header and the sheet. */
  banner?: ReactNode;
  /** Usually a `SheetScrollView`, or a list padded by `useSheetContentStyle`. */
  children: ReactNode;
}

/** The frame of every list screen: a rounded sheet under a case-coloured header. */
export function SheetScreen({ banner, children, ...headerProps }: SheetScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <CaseSurface>
      <View style={[sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <ScreenHeader {...headerProps} />
          {banner}
        </View>
      </View>
      <View style={[styles.sheet, sideInsets]}>
        <Deferred>{children}</Deferred>
      </View>
    </CaseSurface>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.edge, paddingTop: spacing.xs, paddingBottom: spacing.sm + 2 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
});
