import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { DexDevice } from '@/components/DexScreen/DexDevice';
import { LidFace } from '@/components/LidScreen/LidFace';
import { CaseSurface } from '@/components/ui/CaseSurface';
import { Deferred } from '@/components/ui/Deferred';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { useLidFlip } from '@/hooks/useLidFlip';

export function LidScreen(): ReactElement {
  const { t } = useTranslation();
  const { isInteriorVisible, lidStyle, dragGesture, prepareToOpen, openLid } = useLidFlip();
  return (
    <CaseSurface style={styles.screen}>
      <View aria-hidden style={[styles.interior, !isInteriorVisible && styles.hidden]}>
        <Deferred>
          <DexDevice isPowered={false} />
        </Deferred>
      </View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={[styles.lid, lidStyle]}>
          <HapticPressable
            accessibilityLabel={t('lid.open')}
            onPressIn={prepareToOpen}
            onPress={openLid}
            pressedStyle={null}
            style={styles.lid}
          >
            <LidFace />
          </HapticPressable>
        </Animated.View>
      </GestureDetector>
    </CaseSurface>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  interior: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hidden: { display: 'none' },
  lid: { flex: 1, transformOrigin: 'right' },
});
