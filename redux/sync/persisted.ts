import * as v from 'valibot';

import { definePersistedValue } from '@/redux/persistence/persistedValue';
import { AUTH_STATES, selectSyncAccount, syncAccountRestored } from '@/redux/sync/slice';

export const persistedSyncAccount = definePersistedValue({
  key: 'sync.v1',
  fieldSchemas: {
    authState: v.picklist(AUTH_STATES),
    lastSyncedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  },
  select: selectSyncAccount,
  // The value reports what the server did, which a failed write does not undo.
  shouldRevertOnFailure: false,
  restore: syncAccountRestored,
});
