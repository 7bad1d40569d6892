import * as SecureStore from 'expo-secure-store';
import * as v from 'valibot';

import { sessionSchema, type Session } from '@/axios/schemas';

const SESSION_KEY = 'sync.session.v1';

/** Keeps the token out of device backups: another phone signs in with its own receipt. */
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const storedSessionSchema = v.pipe(v.string(), v.parseJson(), sessionSchema);

/** Holds the sync token together with the id of its account. */
export interface TokenStore {
  /** Resolves to null if no valid session is stored. */
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
}

export function createSecureTokenStore(): TokenStore {
  return {
    async readSession() {
      // An entry that cannot be decrypted is replaced by signing in again.
      const storedValue = await SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS).catch(() => null);
      const session = v.safeParse(storedSessionSchema, storedValue);
      return session.success ? session.output : null;
    },
    writeSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), STORE_OPTIONS),
  };
}
