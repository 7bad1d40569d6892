import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Key } from '@/components/ui/Key';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openAdjacentEntry } from '@/redux/dex/thunks';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 130;
const OUTER_RADIUS = 24;
const INNER_RADIUS = 3;

/** One half of the rocker. It repeats while held. */
export function ArrowKey({ step }: { step: 1 | -1 }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const isNext = step === 1;

  function handlePress(): void {
    dispatch(openAdjacentEntry(step));
  }

  function startRepeating(): void {
    handlePress();
    repeatTimer.current = setInterval(handlePress, REPEAT_INTERVAL_MS);
  }

  useEffect(() => () => clearInterval(repeatTimer.current), []);

  return (
    <Key
      tone="dark"
      icon={isNext ? 'menu-up' : 'menu-down'}
      iconSize={36}
      accessibilityLabel={t(isNext ? 'dex.next' : 'dex.previous')}
      onPress={handlePress}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={startRepeating}
      onPressOut={() => clearInterval(repeatTimer.current)}
      cornerStyle={isNext ? styles.rightCorners : styles.leftCorners}
      style={styles.key}
    />
  );
}

const styles = StyleSheet.create({
  key: { flex: 1 },
  leftCorners: { borderRadius: INNER_RADIUS, borderTopLeftRadius: OUTER_RADIUS, borderBottomLeftRadius: OUTER_RADIUS },
  rightCorners: {
    borderRadius: INNER_RADIUS,
    borderTopRightRadius: OUTER_RADIUS,
    borderBottomRightRadius: OUTER_RADIUS,
  },
});
