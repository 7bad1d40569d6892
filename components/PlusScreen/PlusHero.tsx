import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLUS_STAR_ART } from '@/assets/badges';
import { AppText } from '@/components/ui/AppText';
import { PixelArtImage } from '@/components/ui/PixelArtImage';
import { Sprite } from '@/components/ui/Sprite';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const LEFT_CREATURE_ID = 1;
const RIGHT_CREATURE_ID = 7;
const TALL_WINDOW_HEIGHT = 700;

export function PlusHero({ title, message }: { title: string; message: string }): ReactElement {
  const starSize = useDeviceLayout().height >= TALL_WINDOW_HEIGHT ? 108 : 72;
  return (
    <View>
      <View style={styles.picture}>
        <View style={styles.mirrored}>
          <Sprite creatureId={LEFT_CREATURE_ID} size={starSize * 0.6} />
        </View>
        <PixelArtImage art={PLUS_STAR_ART} size={starSize} />
        <Sprite creatureId={RIGHT_CREATURE_ID} size={starSize * 0.6} />
      </View>
      <AppText variant="headline" role="heading" align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
