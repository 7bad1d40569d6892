import type { PullResponse, Session, SessionRequest, SyncRecords } from '@/axios/schemas';

/** `refused` is any response other than the expected one and 401. */
export type SyncFailure = 'offline' | 'timeout' | 'unauthorized' | 'refused';

export class SyncError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure) {
    super(`Sync request failed: ${failure}`);
    this.failure = failure;
  }
}

/** The sync server's three routes. Every method rejects with a `SyncError`. */
export interface SyncApi {
  createSession(receipt: SessionRequest): Promise<Session>;
  pushRecords(token: string, records: SyncRecords): Promise<void>;
  /** `since` is the cursor of the previous pull, or null for the first. */
  pullRecords(token: string, since: string | null): Promise<PullResponse>;
}
