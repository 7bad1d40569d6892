import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ToggleSwitch } from '@/components/ui/ToggleSwitch';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLockedLabel } from '@/hooks/useLockedLabel';
import { openPlusScreen, useHasPlus } from '@/hooks/usePlus';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { SyncStatus } from '@/redux/sync/selectors';
import { setSyncOn, syncNow } from '@/redux/sync/thunks';
import { colors } from '@/theme/colors';
import type { IconName } from '@/types/icon';

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  off: 'cloud-sync',
  syncing: 'cloud-sync',
  idle: 'cloud-check',
  offline: 'cloud-off-outline',
  timeout: 'cloud-clock',
  unauthorized: 'cloud-lock',
  refused: 'cloud-alert',
  storage: 'cloud-alert',
};

/** The sync switch with its status and, while sync is on, the row that syncs, retries or signs in. */
export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  const getLockedLabel = useLockedLabel();
  const { status, statusText } = useSyncStatus();

  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === 'syncing' && status !== 'syncing') {
      AccessibilityInfo.announceForAccessibility(statusText);
    }
    previousStatus.current = status;
  }, [status, statusText]);

  const title = t('sync.title');
  if (!hasPlus) {
    return (
      <ListRow
        icon={STATUS_ICONS.off}
        title={title}
        accessibilityLabel={getLockedLabel(title, true)}
        trailing={<Icon name="lock" size={20} />}
        onPress={openPlusScreen}
      />
    );
  }

  const isOn = status !== 'off';
  const hasFailed = isOn && status !== 'syncing' && status !== 'idle';
  const retryTitle = t(status === 'unauthorized' ? 'sync.signIn' : 'common.retry');
  return (
    <>
      <ListRow
        icon={STATUS_ICONS[status]}
        title={title}
        subtitle={statusText}
        trailing={
          <ToggleSwitch accessibilityLabel={title} isOn={isOn} onChange={(syncOn) => dispatch(setSyncOn(syncOn))} />
        }
      />
      {isOn && (
        <ListRow
          icon={status === 'unauthorized' ? 'login' : 'sync'}
          title={hasFailed ? retryTitle : t('sync.syncNow')}
          subtitle={hasFailed ? t('sync.dataIsSafe') : undefined}
          trailing={status === 'syncing' ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : undefined}
          onPress={() => void dispatch(syncNow())}
        />
      )}
    </>
  );
}
