import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HapticPressable, type HapticPressableProps } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useCasePalette } from '@/hooks/useSettings';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface IconButtonProps extends Omit<HapticPressableProps, 'children'> {
  icon: IconName;
  /** Defaults to the text colour of the case, for use in a header. */
  color?: string;
}

export function IconButton({ icon, color, style, ...pressableProps }: IconButtonProps): ReactElement {
  const palette = useCasePalette();
  return (
    <HapticPressable style={[styles.button, style]} {...pressableProps}>
      <Icon name={icon} color={color ?? palette.text} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
