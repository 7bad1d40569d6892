import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GuessList } from '@/components/ScanScreen/GuessList';
import { ScanHints } from '@/components/ScanScreen/ScanHints';
import { StatusLine } from '@/components/ScanScreen/StatusLine';
import { Display } from '@/components/ui/Display';
import type { ScanState } from '@/domain/scanDecision';

interface ResultPanelProps {
  /** Null while the camera and the model start. */
  scan: ScanState | null;
  onOpen: (creatureId: number) => void;
}

export function ResultPanel({ scan, onOpen }: ResultPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusLine text={t(`scan.status.${scan?.status ?? 'starting'}`)} />
      <Display style={styles.display}>
        {scan && scan.guesses.length > 0 ? <GuessList guesses={scan.guesses} onOpen={onOpen} /> : <ScanHints />}
      </Display>
    </>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1 },
});
