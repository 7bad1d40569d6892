import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Bezel } from '@/components/ui/Bezel';
import { Display } from '@/components/ui/Display';
import { IconDisc } from '@/components/ui/IconDisc';
import { LensHeader } from '@/components/ui/LensHeader';
import { ScreenGlow } from '@/components/ui/ScreenGlow';
import { SplitScreen } from '@/components/ui/SplitScreen';
import { colors, displayColors, lensColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface ErrorScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actionText: string;
  onAction: () => void;
}

/** The whole device in an error state. It does not depend on the navigator. */
export function ErrorScreen({ icon, title, message, actionText, onAction }: ErrorScreenProps): ReactElement {
  return (
    <SplitScreen
      hasPortraitHinge
      first={
        <LensHeader>
          <Bezel>
            <ScreenGlow color={lensColors.light} />
            <View style={styles.centered}>
              <IconDisc name={icon} size={132} fillColor={colors.surface} />
            </View>
          </Bezel>
        </LensHeader>
      }
      second={
        <>
          <Display role="alert" style={[styles.centered, styles.message]}>
            <AppText variant="title" role="heading" color={displayColors.accent} align="center">
              {title}
            </AppText>
            <AppText color={displayColors.text} align="center">
              {message}
            </AppText>
          </Display>
          <ActionButton text={actionText} onPress={onAction} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  message: { gap: spacing.sm, padding: spacing.xl },
});
