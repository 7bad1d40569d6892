import { devVerifiers } from '../../dev/devVerifiers.ts';
import { parseEnvironment } from '../../src/environment.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer, type ServerOptions } from '../../src/server.ts';
import { createApiClient } from './apiClient.ts';

export const UNLIMITED = { signInsPerAddress: 1e9, syncsPerAddress: 1e9, syncsPerAccount: 1e9 };

export type TestServerOptions = Partial<ServerOptions> & { variables?: Record<string, string> };
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free loopback port, with the dev verifier and no rate limit unless overridden. */
export async function startTestServer(databaseUrl: string, { variables, ...options }: TestServerOptions = {}) {
  const server = await startServer({
    environment: parseEnvironment({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', ...variables }),
    logger: createLogger('silent'),
    verifiers: devVerifiers,
    rateLimits: UNLIMITED,
    ...options,
  });
  return { ...server, ...createApiClient(server.port) };
}
