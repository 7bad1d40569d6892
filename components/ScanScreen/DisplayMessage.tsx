import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { displayColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface DisplayMessageProps {
  message: string;
  /** Shown above the message. */
  children?: ReactNode;
}

/** A centred sentence on the green display, which scrolls if large text makes it overflow. */
export function DisplayMessage({ message, children }: DisplayMessageProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      <AppText color={displayColors.text} align="center" style={styles.message}>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.md },
  message: { maxWidth: 320 },
});
