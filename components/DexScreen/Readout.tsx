import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Display } from '@/components/ui/Display';
import { MAX_DIGIT_COUNT } from '@/domain/entryNumber';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectTypedDigits } from '@/redux/dex/slice';
import { selectCurrentCreatureId } from '@/redux/settings/slice';
import { displayColors, keyColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

/** Shows the current number, or the digits being typed in the yellow of the OK key that submits them. */
export function Readout(): ReactElement {
  const { t } = useTranslation();
  const typedDigits = useAppSelector(selectTypedDigits);
  const creatureId = useAppSelector(selectCurrentCreatureId);
  const isTyping = typedDigits !== '';
  const digits = isTyping ? typedDigits : String(creatureId);
  const label = t('dex.readout', { number: digits });
  // Every mounted Dex shows the typed digits, and only one may announce them.
  const isFocused = useIsFocused();
  useAnnouncement(isTyping && isFocused ? label : null);
  return (
    <Display testID="readout" accessible role="status" accessibilityLabel={label} style={styles.readout}>
      <AppText variant="largeNumber" color={displayColors.unlit} style={styles.digits}>
        {(isTyping ? '-' : '0').repeat(MAX_DIGIT_COUNT - digits.length)}
      </AppText>
      <AppText
        variant="largeNumber"
        color={isTyping ? keyColors.primary.top : displayColors.accent}
        style={styles.digits}
      >
        {digits}
      </AppText>
    </Display>
  );
}

const styles = StyleSheet.create({
  readout: {
    minWidth: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  digits: { letterSpacing: 3 },
});
