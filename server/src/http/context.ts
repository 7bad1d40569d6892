import type { HttpBindings } from '@hono/node-server';
import type { RequestIdVariables } from 'hono/request-id';
import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';
import type { ReceiptVerifiers } from '../receipts/verifier.ts';

/** Requests allowed per minute, counted by each instance. */
export interface RateLimits {
  signInsPerAddress: number;
  syncsPerAddress: number;
  syncsPerAccount: number;
}

export interface AppDependencies {
  database: Database;
  logger: Logger;
  verifiers: ReceiptVerifiers;
  rateLimits: RateLimits;
  trustedProxies: string[];
  getNow: () => Date;
}

export interface AppEnv {
  Bindings: HttpBindings;
  /** `accountId` is the account's primary key, set by `requireSession`. */
  Variables: RequestIdVariables & { logger: Logger; accountId: number };
}
