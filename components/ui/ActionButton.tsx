import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Key } from '@/components/ui/Key';

interface ActionButtonProps extends Omit<ComponentProps<typeof Key>, 'accessibilityLabel'> {
  text: string;
}

/** A wide key with a text label: a screen's main action. */
export function ActionButton({ text, tone = 'primary', style, ...keyProps }: ActionButtonProps): ReactElement {
  return <Key accessibilityLabel={text} text={text} tone={tone} style={[styles.button, style]} {...keyProps} />;
}

const styles = StyleSheet.create({
  button: { minHeight: 54 },
});
