import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DisplayMessage } from '@/components/ScanScreen/DisplayMessage';
import { StatusLine } from '@/components/ScanScreen/StatusLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Display } from '@/components/ui/Display';
import type { ScanFailure } from '@/services/scanLoop';
import type { IconName } from '@/types/icon';
import { showToast } from '@/utils/showToast';

/** Why there is no preview. */
export type ScanProblem = 'prompting' | 'denied' | ScanFailure;

export const PROBLEM_ICONS: Record<ScanProblem, IconName> = {
  prompting: 'camera',
  denied: 'lock',
  camera: 'camera-off',
  model: 'alert',
};

interface ProblemPanelProps {
  problem: ScanProblem;
  onRetry: () => void;
}

export function ProblemPanel({ problem, onRetry }: ProblemPanelProps): ReactElement {
  const { t } = useTranslation();

  function handleOpenSettings(): void {
    openSettings().catch(() => showToast('error', t('scan.settingsFailed')));
  }

  return (
    <>
      <StatusLine text={t(`scan.problems.${problem}.title`)} />
      <Display style={styles.display}>
        <DisplayMessage message={t(`scan.problems.${problem}.message`)} />
      </Display>
      {problem === 'denied' && <ActionButton icon="cog" text={t('scan.openSettings')} onPress={handleOpenSettings} />}
      {(problem === 'camera' || problem === 'model') && (
        <ActionButton icon="refresh" text={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1 },
});
