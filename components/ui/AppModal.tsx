import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Deferred } from '@/components/ui/Deferred';
import { useModalRegistration } from '@/hooks/useOpenModals';

interface AppModalProps {
  accessibilityLabel: string;
  /** Also called by Android's back button. */
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge modal that follows rotation. It is shown while mounted. */
export function AppModal({ accessibilityLabel, onClose, onShow, children }: AppModalProps): ReactElement {
  useModalRegistration();
  return (
    <Deferred>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        supportedOrientations={['portrait', 'landscape']}
        accessibilityLabel={accessibilityLabel}
        onRequestClose={onClose}
        onShow={onShow}
      >
        <View onAccessibilityEscape={onClose} style={styles.content}>
          {children}
        </View>
      </Modal>
    </Deferred>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
