import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatHeight, formatWeight } from '@/domain/units';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useSettings';
import { getSpokenHeight, getSpokenWeight } from '@/i18n/spokenText';
import { selectUnits } from '@/redux/settings/slice';
import { spacing } from '@/theme/metrics';
import type { Creature } from '@/types/creature';

/** Height and weight in the user's units. They wrap onto two lines where one does not fit. */
export function Measurements({ creature: { heightDm, weightHg } }: { creature: Creature }): ReactElement {
  const language = useLanguage();
  const units = useAppSelector(selectUnits);
  return (
    <View style={styles.measurements}>
      <AppText
        variant="smallNumber"
        accessibilityLabel={getSpokenHeight(heightDm, units, language)}
        style={styles.value}
      >
        {formatHeight(heightDm, units, language)}
      </AppText>
      <AppText
        variant="smallNumber"
        accessibilityLabel={getSpokenWeight(weightHg, units, language)}
        style={styles.value}
      >
        {formatWeight(weightHg, units, language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  measurements: {
    flexGrow: 1,
    flexBasis: 84,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  value: { lineHeight: 15, letterSpacing: -0.5 },
});
