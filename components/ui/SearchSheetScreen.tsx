import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetScreen } from '@/components/ui/SheetScreen';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface SearchSheetScreenProps extends Omit<ComponentProps<typeof SheetScreen>, 'banner'> {
  /** Null while search is closed. */
  searchField: ReactElement | null;
}

/** A `SheetScreen` that ends above the keyboard, with a search field under its title, or beside it in a wide window. */
export function SearchSheetScreen({ searchField, actions, ...screenProps }: SearchSheetScreenProps): ReactElement {
  const { isSideBySide, regions } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  // The field and the actions share the second half, so that the field is off a fold.
  const hasInlineField = isSideBySide && regions !== null && searchField !== null;
  const headerActions = (
    <View style={[styles.actions, hasInlineField && { width: regions.second.width - insets.right - spacing.sm }]}>
      {hasInlineField && <View style={styles.inlineField}>{searchField}</View>}
      {actions}
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <SheetScreen banner={!isSideBySide && searchField} actions={headerActions} {...screenProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  actions: { flexDirection: 'row', alignItems: 'center' },
  inlineField: { flex: 1, marginRight: spacing.sm },
});
