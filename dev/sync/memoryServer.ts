import { AxiosError, CanceledError, create, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import { syncRecordsSchema } from '@/axios/schemas';
import { countRecords } from '@/db/syncTables';
import { createMemoryAccount, type MemoryAccount } from '@/dev/sync/memoryAccount';

const MAX_RECORD_COUNT = 10_000;

const sessionRequestSchema = v.object({ store: v.picklist(['apple', 'google']), receipt: v.string() });
const querySchema = v.object({ since: v.nullish(v.pipe(v.string(), v.isoTimestamp())) });

/** `unauthorized` responds to every request with 401, and `unavailable` with 503. */
export const SERVER_MODES = ['online', 'offline', 'unauthorized', 'unavailable'] as const;

export interface MemoryServer {
  mode: (typeof SERVER_MODES)[number];
  delayMs: number;
  /** Every request sent so far, as `METHOD /path`. */
  readonly requestLog: string[];
  /** An axios instance whose requests this server handles, so that the app's real client runs on top of it. */
  readonly http: AxiosInstance;
  /** Moves the server's clock forward and purges expired tombstones. */
  advanceClock(milliseconds: number): void;
  /** Ends all sessions and regenerates all account ids, as the operator does after a database restore. */
  resetAccounts(): void;
}

interface Reply {
  status: number;
  data?: object;
}

function createIdentifier(): string {
  return Math.random().toString(36).slice(2);
}

function waitForDelay(delayMs: number, { signal }: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
}

/** The sync server's three routes, in memory. Like the development server, it accepts `dev-<name>` receipts. */
export function createMemoryServer(getTime: () => number = () => Date.now()): MemoryServer {
  const accountsByReceipt = new Map<string, { accountId: string; account: MemoryAccount }>();
  const accountsByHeader = new Map<string, MemoryAccount>();
  let clockOffsetMs = 0;
  const getNow = (): number => getTime() + clockOffsetMs;

  function createSession(body: unknown): Reply {
    if (!v.is(sessionRequestSchema, body)) return { status: 400 };
    if (!/^dev-.+/.test(body.receipt)) return { status: 401 };
    const entry = accountsByReceipt.get(body.receipt) ?? {
      accountId: createIdentifier(),
      account: createMemoryAccount(getNow()),
    };
    const token = createIdentifier();
    accountsByReceipt.set(body.receipt, entry);
    accountsByHeader.set(`Bearer ${token}`, entry.account);
    return { status: 200, data: { token, accountId: entry.accountId } };
  }

  function pushRecords(account: MemoryAccount, body: unknown): Reply {
    if (!v.is(syncRecordsSchema, body)) return { status: 400 };
    if (countRecords(body) > MAX_RECORD_COUNT) return { status: 413 };
    account.push(body, getNow());
    return { status: 204 };
  }

  function pullRecords(account: MemoryAccount, query: unknown): Reply {
    if (!v.is(querySchema, query)) return { status: 400 };
    return { status: 200, data: account.pull(query.since ? Date.parse(query.since) : null) };
  }

  function routeRequest(route: string, config: InternalAxiosRequestConfig): Reply {
    if (server.mode === 'unauthorized') return { status: 401 };
    if (server.mode === 'unavailable') return { status: 503 };
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    if (route === 'POST /auth/session') return createSession(body);
    if (route !== 'POST /sync' && route !== 'GET /sync') return { status: 404 };
    const account = accountsByHeader.get(String(config.headers.Authorization));
    if (!account) return { status: 401 };
    return route === 'POST /sync' ? pushRecords(account, body) : pullRecords(account, config.params ?? {});
  }

  const server: MemoryServer = {
    mode: 'online',
    delayMs: 0,
    requestLog: [],
    http: create({
      baseURL: 'memory://sync',
      async adapter(config) {
        const route = `${String(config.method).toUpperCase()} ${String(config.url)}`;
        server.requestLog.push(route);
        if (server.mode === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        if (server.delayMs > 0) await waitForDelay(server.delayMs, config);
        const { status, data } = routeRequest(route, config);
        return { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
      },
    }),
    advanceClock(milliseconds) {
      clockOffsetMs += milliseconds;
      accountsByReceipt.forEach(({ account }) => account.purgeTombstones(getNow()));
    },
    resetAccounts() {
      accountsByHeader.clear();
      accountsByReceipt.forEach((entry) => (entry.accountId = createIdentifier()));
    },
  };
  return server;
}
