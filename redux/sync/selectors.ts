import { selectHasPlus } from '@/redux/entitlement/slice';
import { selectSettings } from '@/redux/settings/slice';
import type { RootState } from '@/redux/store';
import { selectSyncState, type SyncErrorKind } from '@/redux/sync/slice';

export type SyncStatus = 'off' | 'syncing' | 'idle' | SyncErrorKind;

export function selectIsSyncEnabled(state: RootState): boolean {
  return selectHasPlus(state) && selectSettings(state).syncOn;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const { account, isSyncing, failure } = selectSyncState(state);
  if (!selectIsSyncEnabled(state)) return 'off';
  if (isSyncing) return 'syncing';
  if (account.authState === 'signedOut') return 'unauthorized';
  return failure ?? 'idle';
}
