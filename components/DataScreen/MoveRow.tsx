import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabCaption } from '@/components/DataScreen/TabCaption';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TypeChip } from '@/components/ui/TypeChip';
import type { MoveContent } from '@/domain/dataTabs';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const NOT_APPLICABLE = '–';

export function MoveRow({ move }: { move: MoveContent }): ReactElement {
  const { t } = useTranslation();
  const { name, level, levelText, type, typeName, categoryName, power, accuracy } = move;
  const accuracyText = accuracy === null ? null : `${accuracy}%`;
  const spokenParts = [
    levelText,
    name,
    typeName,
    categoryName,
    power && `${t('data.moves.power')} ${power}`,
    accuracyText && `${t('data.moves.accuracy')} ${accuracyText}`,
  ];

  return (
    <View
      accessible
      role="group"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      style={[moveColumnStyles.row, styles.separator]}
    >
      <View style={[moveColumnStyles.level, styles.levelBadge]}>
        {level === 0 ? <Icon name="arrow-up-bold" size={18} /> : <AppText variant="number">{level}</AppText>}
      </View>
      <View style={moveColumnStyles.move}>
        <AppText variant="label">{name}</AppText>
        <View style={styles.details}>
          <TypeChip type={type} style={styles.typeChip} />
          <TabCaption text={categoryName} />
        </View>
        {level === 0 && <TabCaption text={levelText} />}
      </View>
      {[power, accuracyText].map((value, index) => (
        <View key={index} style={moveColumnStyles.number}>
          <AppText
            variant="smallNumber"
            maxFontScale={1.15}
            color={value === null ? colors.textSecondary : colors.textPrimary}
          >
            {value ?? NOT_APPLICABLE}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Exported so that the table's headings align with its rows. */
export const moveColumnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  level: { minWidth: 32, alignItems: 'center', marginRight: spacing.xs },
  move: { flex: 1, gap: 3 },
  number: { minWidth: 42, marginLeft: spacing.xs, alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  levelBadge: { height: 32, justifyContent: 'center', borderRadius: radii.key, backgroundColor: colors.background },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm - 2 },
  typeChip: { minHeight: 22 },
});
