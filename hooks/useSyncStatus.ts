import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { DATE_LOCALES } from '@/i18n/dates';
import { selectLanguage } from '@/redux/settings/slice';
import { selectSyncStatus, type SyncStatus } from '@/redux/sync/selectors';
import { selectSyncAccount } from '@/redux/sync/slice';

const MINUTE_MS = 60_000;

function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 2);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Returns the sync status and its translated description. */
export function useSyncStatus(): { status: SyncStatus; statusText: string } {
  const { t } = useTranslation();
  const status = useAppSelector(selectSyncStatus);
  const { lastSyncedAt } = useAppSelector(selectSyncAccount);
  const locale = DATE_LOCALES[useAppSelector(selectLanguage)];
  const now = useCurrentTime();

  function getStatusText(): string {
    if (status === 'offline') return t('common.needsConnection');
    if (status !== 'idle') return t(`sync.status.${status}`);
    if (lastSyncedAt === null) return t('sync.neverSynced');
    if (now - Date.parse(lastSyncedAt) < MINUTE_MS) return t('sync.syncedJustNow');
    return t('sync.syncedAgo', { distance: formatDistanceStrict(lastSyncedAt, now, { addSuffix: true, locale }) });
  }

  return { status, statusText: getStatusText() };
}
