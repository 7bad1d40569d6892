import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moveColumnStyles, MoveRow } from '@/components/DataScreen/MoveRow';
import { TabCaption } from '@/components/DataScreen/TabCaption';
import { Card } from '@/components/ui/Card';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { buildMoves } from '@/domain/dataTabs';
import { useCurrentCreature, useLanguage } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';

export function MovesTab(): ReactElement {
  const { t } = useTranslation();
  const creature = useCurrentCreature();
  const { caption, moves } = buildMoves(creature, useLanguage(), t);
  const headings = [
    { text: t('data.levelAbbreviation'), style: moveColumnStyles.level },
    { text: t('data.moves.move'), style: moveColumnStyles.move },
    { text: t('data.moves.powerHeading'), style: moveColumnStyles.number },
    { text: t('data.moves.accuracyHeading'), style: moveColumnStyles.number },
  ];
  return (
    <SheetScrollView key={creature.id}>
      <TabCaption text={caption} />
      <Card style={styles.table}>
        <View aria-hidden style={moveColumnStyles.row}>
          {headings.map(({ text, style }) => (
            <View key={text} style={style}>
              <TabCaption text={text} />
            </View>
          ))}
        </View>
        {moves.map((move) => (
          <MoveRow key={`${move.level}:${move.name}`} move={move} />
        ))}
      </Card>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
