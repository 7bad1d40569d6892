import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetScreen } from '@/components/ui/SheetScreen';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { spacing } from '@/theme/metrics';

interface SearchSheetScreenProps extends Omit<ComponentProps<typeof SheetScreen>, 'banner' | 'actions'> {
  searchField: ReactElement;
}

/** A `SheetScreen` with a search field under its title, or beside it where height is scarce. */
export function SearchSheetScreen({ searchField, ...screenProps }: SearchSheetScreenProps): ReactElement {
  const { isSideBySide } = useDeviceLayout();
  if (!isSideBySide) return <SheetScreen banner={searchField} {...screenProps} />;
  return <SheetScreen actions={<View style={styles.inlineField}>{searchField}</View>} {...screenProps} />;
}

const styles = StyleSheet.create({
  inlineField: { width: '42%', marginRight: spacing.sm },
});
