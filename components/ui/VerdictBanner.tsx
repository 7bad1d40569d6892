import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { keyColors, type KeyTone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { springConfig } from '@/theme/motion';
import type { Verdict } from '@/types/game';
import type { IconName } from '@/types/icon';

const VERDICT_STYLES: Record<Verdict, { tone: KeyTone; icon: IconName }> = {
  correct: { tone: 'success', icon: 'check-bold' },
  record: { tone: 'primary', icon: 'trophy' },
  wrong: { tone: 'danger', icon: 'close-thick' },
  gaveUp: { tone: 'light', icon: 'lightbulb-on' },
};

const ENTRY_SCALE = 0.5;

/** Springs in on mount. */
export function VerdictBanner({ verdict }: { verdict: Verdict }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = VERDICT_STYLES[verdict];
  const { top, label } = keyColors[tone];
  const scale = useSharedValue(ENTRY_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, springConfig));
  }, [scale]);

  return (
    <Animated.View style={[styles.banner, { backgroundColor: top, borderColor: label }, scaleStyle]}>
      <Icon name={icon} size={18} color={label} />
      <AppText variant="label" color={label} align="center" style={styles.text}>
        {t(`games.verdicts.${verdict}`)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
});
