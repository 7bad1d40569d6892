import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { casePalettes } from '@/theme/casePalettes';
import { radii } from '@/theme/metrics';
import type { IconName } from '@/types/icon';
import type { CaseColor } from '@/types/settings';

interface CaseSwatchProps {
  caseColor: CaseColor;
  size: number;
  icon?: IconName;
}

export function CaseSwatch({ caseColor, size, icon }: CaseSwatchProps): ReactElement {
  const { base, dark, text } = casePalettes[caseColor];
  return (
    <View
      style={[styles.swatch, { width: size, height: size, backgroundColor: base, boxShadow: `inset 0 -3px 0 ${dark}` }]}
    >
      {icon && <Icon name={icon} size={size / 2} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
