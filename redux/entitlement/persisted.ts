import * as v from 'valibot';

import { entitlementChanged, selectEntitlement } from '@/redux/entitlement/slice';
import { definePersistedValue } from '@/redux/persistence/persistedValue';

export const persistedEntitlement = definePersistedValue({
  key: 'entitlement.v1',
  fieldSchemas: {
    plusOwned: v.boolean(),
    transactionId: v.nullable(v.string()),
    verifiedAt: v.nullable(v.string()),
  },
  select: selectEntitlement,
  // The store holds the record of the purchase, so a failed write must not lock what the user has just bought.
  shouldRevertOnFailure: false,
  restore: entitlementChanged,
});
