import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useCasePalette } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface IconDiscProps {
  name: IconName;
  size?: number;
  /** A solid fill under a dark icon. The default is the case's accent. */
  fillColor?: string;
}

export function IconDisc({ name, size = 38, fillColor }: IconDiscProps): ReactElement {
  const palette = useCasePalette();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fillColor ?? palette.accentSurface }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={fillColor ? colors.textPrimary : palette.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
