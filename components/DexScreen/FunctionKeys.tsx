import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrowKey } from '@/components/DexScreen/ArrowKey';
import { MenuKey } from '@/components/DexScreen/MenuKey';
import { SpeakerKey } from '@/components/DexScreen/SpeakerKey';
import { Key } from '@/components/ui/Key';
import { spacing } from '@/theme/metrics';

export function FunctionKeys({ keyHeight }: { keyHeight: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, { height: keyHeight }]}>
      <MenuKey style={styles.narrowKey} />
      <SpeakerKey style={styles.wideKey} />
      <Key
        icon="camera-iris"
        accessibilityLabel={t('dex.scan')}
        onPress={() => router.navigate('/scan')}
        style={styles.wideKey}
      />
      <View style={styles.rocker}>
        <ArrowKey step={-1} />
        <ArrowKey step={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm - 2 },
  narrowKey: { flex: 1 },
  wideKey: { flex: 1.3 },
  rocker: { flex: 2.4, flexDirection: 'row', gap: 2 },
});
