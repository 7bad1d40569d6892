import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useCasePalette } from '@/hooks/useSettings';

interface CaseSurfaceProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The moulded case, lit from above. It fills its parent. */
export function CaseSurface({ children, style }: CaseSurfaceProps): ReactElement {
  const { light, base, dark } = useCasePalette();
  return (
    <LinearGradient
      colors={[light, base, dark]}
      locations={[0, 0.26, 1]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.surface, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
