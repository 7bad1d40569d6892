import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetScreen } from '@/components/ui/SheetScreen';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

interface SearchSheetScreenProps extends Omit<ComponentProps<typeof SheetScreen>, 'banner'> {
  /** Null while search is closed. */
  searchField: ReactElement | null;
}

/** A `SheetScreen` with a search field under its title, or beside it where height is scarce. */
export function SearchSheetScreen({ searchField, ...screenProps }: SearchSheetScreenProps): ReactElement {
  const { isSideBySide } = useDeviceLayout();
  if (!isSideBySide || !searchField) return <SheetScreen banner={searchField} {...screenProps} />;
  const actions = (
    <>
      <View style={styles.inlineField}>{searchField}</View>
      {screenProps.actions}
    </>
  );
  return <SheetScreen {...screenProps} actions={actions} />;
}

const styles = StyleSheet.create({
  inlineField: { width: '42%', marginRight: spacing.sm },
});
