import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TabCaption } from '@/components/DataScreen/TabCaption';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface FactCardProps {
  icon: IconName;
  label: string;
  value: string;
  spokenValue?: string;
  style?: StyleProp<ViewStyle>;
}

export function FactCard({ icon, label, value, spokenValue, style }: FactCardProps): ReactElement {
  return (
    <Card accessible style={[styles.card, style]}>
      <IconDisc name={icon} />
      <View style={styles.text}>
        <TabCaption text={label} />
        <AppText variant="heading" accessibilityLabel={spokenValue}>
          {value}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2, paddingRight: spacing.sm },
  text: { flex: 1 },
});
