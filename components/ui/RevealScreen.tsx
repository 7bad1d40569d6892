import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { AppText } from '@/components/ui/AppText';
import { ColorFlood } from '@/components/ui/ColorFlood';
import { FittedSprite } from '@/components/ui/FittedSprite';
import { Rays } from '@/components/ui/Rays';
import { VerdictBanner } from '@/components/ui/VerdictBanner';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useLanguage } from '@/hooks/useSettings';
import { colors, gameColors, getTint } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { getCreatureColor } from '@/theme/typeStyles';
import type { Creature } from '@/types/creature';
import type { Verdict } from '@/types/game';

interface RevealScreenProps {
  creatureId: number;
  /** While null, only the silhouette is mounted, so no frame can show the creature in colour. */
  verdict: Verdict | null;
}

/** Below this height the verdict and the name are beside the sprite. */
const MIN_STACKED_HEIGHT = 215;

function getRayColor(creature: Creature, verdict: Verdict | null): string {
  if (verdict === null) return gameColors.silhouetteRays;
  return verdict === 'record' ? gameColors.record : getCreatureColor(creature);
}

/** The screen of both games: a silhouette on rays, which floods with colour when it gets a verdict. */
export function RevealScreen({ creatureId, verdict }: RevealScreenProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ height }, handleLayout] = useMeasuredSize();
  const creature = getCreature(creatureId);
  const rayColor = getRayColor(creature, verdict);
  const isShort = height > 0 && height < MIN_STACKED_HEIGHT;

  return (
    <View onLayout={handleLayout} style={[styles.screen, isShort && styles.shortScreen]}>
      <Rays
        backgroundColor={getTint(rayColor, 0.45)}
        rayColor={getTint(rayColor, 0.72)}
        isTurning={verdict === 'correct' || verdict === 'record'}
      />
      <View
        accessible
        role="img"
        accessibilityLabel={verdict ? creature.names[language] : t('games.silhouette')}
        style={[styles.picture, !isShort && styles.stackedPicture]}
      >
        <FittedSprite
          creatureId={creatureId}
          tintColor={colors.silhouette}
          spriteTestID="silhouette"
          renderOverlay={(size) => verdict && <ColorFlood creatureId={creatureId} size={size} />}
          style={styles.picture}
        />
      </View>
      {verdict && (
        <View style={isShort ? styles.shortCaption : styles.caption}>
          <VerdictBanner verdict={verdict} />
          <AppText variant={isShort ? 'heading' : 'headline'} role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {creature.names[language]}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.sm },
  shortScreen: { flexDirection: 'row', gap: spacing.xs },
  picture: { flex: 1 },
  stackedPicture: { marginHorizontal: spacing.lg, marginVertical: spacing.xxl + spacing.sm },
  caption: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'space-between', padding: spacing.sm },
  shortCaption: { width: '58%', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
