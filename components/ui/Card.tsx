import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, shadows } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyles.card, style]} {...viewProps} />;
}

/** Exported so that a `HapticPressable` can be a card. */
export const cardStyles = StyleSheet.create({
  card: { padding: spacing.edge, borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
});
