import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { displayColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface DisplayMessageProps {
  message: string;
  /** Shown above the message. */
  children?: ReactNode;
}

const LARGE_TEXT_MIN_HEIGHT = 200;

/** A centred sentence on the green display, which scrolls if large text makes it overflow. */
export function DisplayMessage({ message, children }: DisplayMessageProps): ReactElement {
  const [{ height }, handleLayout] = useMeasuredSize();
  const variant = height >= LARGE_TEXT_MIN_HEIGHT ? 'heading' : 'body';
  return (
    <ScrollView onLayout={handleLayout} contentContainerStyle={styles.content}>
      {children}
      <AppText variant={variant} color={displayColors.text} align="center" style={styles.message}>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.md },
  message: { maxWidth: 320 },
});
