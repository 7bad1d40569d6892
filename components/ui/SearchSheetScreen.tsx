import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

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
  const { isSideBySide } = useDeviceLayout();
  const headerActions = (
    <>
      {isSideBySide && searchField && <View style={styles.inlineField}>{searchField}</View>}
      {actions}
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <SheetScreen banner={!isSideBySide && searchField} actions={headerActions} {...screenProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  inlineField: { width: '42%', marginRight: spacing.sm },
});
