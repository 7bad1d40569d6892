import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface EmptyStateProps {
  /** An icon name, or a picture of about 90 points. */
  picture?: IconName | ReactElement;
  title: string;
  message?: string;
  action?: { text: string; onPress: () => void };
  children?: ReactNode;
}

/** The empty, locked and error state of a sheet: a picture, a sentence and the next action. */
export function EmptyState({ picture, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {typeof picture === 'string' ? <IconDisc name={picture} size={88} /> : picture}
      <AppText variant="title" align="center" role="heading" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      )}
      {action && <ActionButton text={action.text} onPress={action.onPress} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  action: { alignSelf: 'stretch', marginTop: spacing.md },
});
