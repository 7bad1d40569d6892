import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CLUE_KINDS, type ClueKind } from '@/domain/clueRound';
import { displayColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

/** A clue's number and title. It is hidden from screen readers, because the clue's label includes both. */
export function ClueHeading({ kind, isLit }: { kind: ClueKind; isLit: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.heading}>
      <View style={[styles.lamp, isLit && styles.litLamp]}>
        <AppText variant="smallNumber" color={isLit ? displayColors.top : displayColors.unspoken}>
          {CLUE_KINDS.indexOf(kind) + 1}
        </AppText>
      </View>
      <AppText variant="displayCaption" color={isLit ? displayColors.accent : displayColors.unspoken}>
        {t(`games.clueKinds.${kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lamp: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: displayColors.unspoken,
    borderRadius: 7,
  },
  litLamp: {
    borderColor: displayColors.accent,
    backgroundColor: displayColors.accent,
    boxShadow: `0 0 8px ${displayColors.accent}`,
  },
});
