import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppModal } from '@/components/ui/AppModal';
import { SheetPanel, type SheetPanelProps } from '@/components/ui/SheetPanel';
import { colors } from '@/theme/colors';

/** A modal sheet over a scrim, shown while mounted. */
export function BottomSheet(panelProps: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { title, onClose } = panelProps;
  return (
    <AppModal accessibilityLabel={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          testID="scrim"
          role="button"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
          style={styles.scrim}
        />
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
