import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TabCaption } from '@/components/DataScreen/TabCaption';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import type { GameContent } from '@/domain/dataTabs';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

interface GameHeaderProps {
  game: GameContent;
  isExpanded: boolean;
  onPress: () => void;
}

export function GameHeader({ game: { name, locationCountText }, isExpanded, onPress }: GameHeaderProps): ReactElement {
  return (
    <HapticPressable
      accessibilityLabel={`${name}, ${locationCountText}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.header, isExpanded && styles.expandedHeader]}
    >
      <IconDisc name="gamepad-variant" size={32} />
      <AppText variant="heading" style={styles.name}>
        {name}
      </AppText>
      <TabCaption text={locationCountText} />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  expandedHeader: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  name: { flex: 1 },
});
