import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { getSpriteAsset } from '@/catalog/sprites';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { typeStyles } from '@/theme/typeStyles';

interface SpriteProps {
  creatureId: number;
  /** The side of the square that the sprite is fitted to. */
  size: number;
  /** Draws the sprite as a solid silhouette. */
  tintColor?: string;
  /** Replaces the default, which identifies the creature. */
  testID?: string;
}

/** Decorative: the name beside it is the label. A build without this sprite shows the type's emblem. */
export const Sprite = memo(function Sprite({
  creatureId,
  size,
  tintColor,
  testID: customTestID,
}: SpriteProps): ReactElement {
  const testID = customTestID ?? `sprite-${creatureId}`;
  const asset = getSpriteAsset(creatureId);
  if (asset === undefined) {
    const { color, icon } = typeStyles[getCreature(creatureId).types[0]];
    return (
      <View testID={testID} style={[styles.placeholder, { width: size, height: size }]}>
        <View style={[styles.emblem, { backgroundColor: tintColor ?? color, borderWidth: Math.max(2, size * 0.03) }]}>
          <Icon name={icon} size={size * 0.42} />
        </View>
      </View>
    );
  }
  return (
    <Image
      testID={testID}
      source={asset}
      recyclingKey={String(creatureId)}
      tintColor={tintColor}
      contentFit="contain"
      // Sprites are bundled, and a disk cache would write a file for each one shown during a scan.
      cachePolicy="memory"
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
});

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  emblem: {
    width: '82%',
    height: '82%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderColor: colors.surface,
  },
});
