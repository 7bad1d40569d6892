import type { Session } from '@/axios/schemas';
import type { TokenStore } from '@/services/tokenStore';

export function createMemoryTokenStore(): TokenStore {
  let storedSession: Session | null = null;
  return {
    readSession: () => Promise.resolve(storedSession),
    writeSession(session) {
      storedSession = session;
      return Promise.resolve();
    },
  };
}
