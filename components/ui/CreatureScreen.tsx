import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FittedSprite } from '@/components/ui/FittedSprite';
import { Measurements } from '@/components/ui/Measurements';
import { ScreenGlow } from '@/components/ui/ScreenGlow';
import { TypeChip } from '@/components/ui/TypeChip';
import { formatEntryNumber } from '@/domain/entryNumber';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { getCreatureColor } from '@/theme/typeStyles';
import type { Creature } from '@/types/creature';

interface CreatureScreenProps {
  creature: Creature;
  hasMeasurements?: boolean;
  /** A 44-point control in the top right corner. */
  action?: ReactNode;
  /** Sizes the screen to its text, from this height up, instead of filling the parent. */
  minHeight?: number;
}

/** Below this ratio of height to width, the sprite is larger beside the name than under it. */
const WIDE_ASPECT_RATIO = 0.78;

/** The lit screen with a creature's number, name, category, sprite and types. It fills its parent. */
export function CreatureScreen({
  creature,
  hasMeasurements = true,
  action,
  minHeight,
}: CreatureScreenProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const isWide = height < width * WIDE_ASPECT_RATIO;
  const wideSpriteStyle = [styles.wideSprite, hasMeasurements && styles.wideSpriteClearance];

  return (
    <View onLayout={handleLayout} style={[styles.screen, minHeight === undefined ? styles.filling : { minHeight }]}>
      <ScreenGlow color={getCreatureColor(creature)} />
      <View style={[styles.heading, isWide && styles.wideHeading]}>
        <AppText variant="smallNumber">{t('dex.number', { number: formatEntryNumber(creature.id) })}</AppText>
        <AppText
          variant={isWide ? 'title' : 'headline'}
          role="heading"
          numberOfLines={1}
          maxFontScale={1}
          adjustsFontSizeToFit
        >
          {creature.names[language]}
        </AppText>
        <AppText variant="caption" color={colors.textMuted} numberOfLines={isWide ? 2 : 1}>
          {creature.category[language]}
        </AppText>
      </View>
      <FittedSprite creatureId={creature.id} style={isWide ? wideSpriteStyle : styles.sprite} />
      <View style={styles.footer}>
        <View style={styles.types}>
          {creature.types.map((type) => (
            <TypeChip key={type} type={type} isOutlined />
          ))}
        </View>
        {hasMeasurements && <Measurements creature={creature} />}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  screen: { justifyContent: 'space-between', paddingHorizontal: spacing.sm + 2, paddingVertical: spacing.sm },
  heading: { zIndex: 1, marginRight: spacing.xxl },
  wideHeading: { zIndex: 1, flexShrink: 1, overflow: 'hidden', maxWidth: '56%', marginRight: 0 },
  sprite: { flex: 1, marginBottom: spacing.xs },
  wideSprite: { position: 'absolute', top: spacing.sm, bottom: spacing.sm, left: '57%', right: spacing.sm },
  wideSpriteClearance: { left: '54%', right: spacing.xxl, bottom: spacing.xxl + spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  types: { flexDirection: 'row', gap: spacing.xs },
  action: { position: 'absolute', top: 0, right: 0 },
});
