import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { TabCaption } from '@/components/DataScreen/TabCaption';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Sprite } from '@/components/ui/Sprite';
import type { StageContent } from '@/domain/dataTabs';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCasePalette, useCurrentCreature } from '@/hooks/useSettings';
import { entrySelected } from '@/redux/dex/slice';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';
import { getCreatureTint } from '@/theme/typeStyles';

const MAX_COLLAPSED_METHOD_COUNT = 3;

/** One stage with the ways to reach it. The alternatives of particular games are behind a toggle. */
export function StageCard({ stage: { creatureId, name, methods } }: { stage: StageContent }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = useCasePalette();
  const isCurrent = useCurrentCreature().id === creatureId;
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedMethods = methods.filter((method) => method.games === undefined).slice(0, MAX_COLLAPSED_METHOD_COUNT);
  const extraCount = methods.length - collapsedMethods.length;
  const listedMethods = isExpanded ? methods : collapsedMethods;
  const shownMethods: StageContent['methods'] =
    methods.length > 0 ? listedMethods : [{ text: t('data.evolutions.firstStage') }];
  const toggleText = isExpanded ? t('data.evolutions.showFewer') : t('data.evolutions.showMore', { count: extraCount });

  return (
    <Card style={[styles.card, isCurrent && { borderColor: palette.accent }]}>
      <HapticPressable
        accessibilityLabel={[name, ...shownMethods.flatMap(({ text, games }) => (games ? [games, text] : [text]))].join(
          '. ',
        )}
        onPress={() => dispatch(entrySelected(creatureId))}
        style={styles.stage}
      >
        <View style={[styles.spriteFrame, { backgroundColor: getCreatureTint(getCreature(creatureId)) }]}>
          <Sprite creatureId={creatureId} size={50} />
        </View>
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          {shownMethods.map(({ text, games }, index) => (
            <View key={text} style={index > 0 && styles.laterMethod}>
              {games !== undefined && <AppText variant="smallLabel">{games}</AppText>}
              <TabCaption text={text} />
            </View>
          ))}
        </View>
        <Icon name="chevron-right" size={22} color={isCurrent ? colors.transparent : colors.textPrimary} />
      </HapticPressable>
      {extraCount > 0 && (
        <HapticPressable
          accessibilityLabel={`${name}: ${toggleText}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="smallLabel" color={colors.textSecondary}>
            {toggleText}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={colors.textSecondary} />
        </HapticPressable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 2, borderColor: colors.surface },
  stage: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm - 2 },
  spriteFrame: { alignSelf: 'flex-start', padding: spacing.xs, borderRadius: radii.display },
  text: { flex: 1, marginLeft: spacing.sm + 2, paddingVertical: 2 },
  laterMethod: { marginTop: spacing.xs, paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
