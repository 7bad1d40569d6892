import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RejectionFlash } from '@/components/DexScreen/RejectionFlash';
import { Key } from '@/components/ui/Key';
import { useAppDispatch } from '@/hooks/useAppStore';
import { digitDeleted, digitTyped } from '@/redux/dex/slice';
import { submitTypedNumber } from '@/redux/dex/thunks';
import { spacing } from '@/theme/metrics';

interface KeypadProps {
  /** Four rows of three keys, in place of two rows of six. */
  hasPhoneLayout: boolean;
  keyHeight: number;
}

const WIDE_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'ok'],
];
const PHONE_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['delete', '0', 'ok'],
];

export function Keypad({ hasPhoneLayout, keyHeight }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const style = { flex: 1, height: keyHeight };

  function renderKey(name: string): ReactElement {
    if (name === 'delete') {
      return (
        <Key
          key={name}
          tone="dark"
          icon="backspace-outline"
          accessibilityLabel={t('dex.delete')}
          onPress={() => dispatch(digitDeleted())}
          style={style}
        />
      );
    }
    if (name === 'ok') {
      return (
        <Key
          key={name}
          tone="primary"
          text={t('dex.ok')}
          accessibilityLabel={t('dex.ok')}
          onPress={() => dispatch(submitTypedNumber())}
          style={style}
        />
      );
    }
    return (
      <Key
        key={name}
        tone="digit"
        text={name}
        textVariant="largeNumber"
        accessibilityLabel={name}
        onPress={() => dispatch(digitTyped(name))}
        style={style}
      />
    );
  }

  return (
    <View style={styles.pad}>
      {(hasPhoneLayout ? PHONE_ROWS : WIDE_ROWS).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
      <RejectionFlash />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.sm - 2 },
  row: { flexDirection: 'row', gap: spacing.sm - 2 },
});
