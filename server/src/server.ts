import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { openDatabase } from './db/database.ts';
import type { Environment } from './environment.ts';
import type { RateLimits } from './http/context.ts';
import { DEFAULT_RATE_LIMITS } from './http/rateLimits.ts';
import type { ReceiptVerifiers } from './receipts/verifier.ts';
import { schedulePurge } from './sync/schedulePurge.ts';

/** Longer than a load balancer's usual 60 s, so that the proxy, not the server, closes an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface ServerOptions {
  environment: Environment;
  logger: Logger;
  verifiers: ReceiptVerifiers;
  rateLimits?: RateLimits;
  getNow?: () => Date;
  extraMiddleware?: MiddlewareHandler[];
}

export interface RunningServer {
  port: number;
  /** Stops accepting connections, finishes the requests in progress, and closes the database pool. */
  stop: () => Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(() => {
    httpServer.closeIdleConnections();
  }, IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => {
    httpServer.closeAllConnections();
  }, SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { environment, logger, verifiers, rateLimits = DEFAULT_RATE_LIMITS, getNow = () => new Date() } = options;
  const database = openDatabase(environment.DATABASE_URL, logger);
  const app = createApp(
    { database, logger, verifiers, rateLimits, trustedProxies: environment.TRUSTED_PROXIES, getNow },
    options.extraMiddleware,
  );
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    void handleRequest(request, response);
  });
  await once(httpServer.listen(environment.PORT, environment.HOST), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const stopPurge = schedulePurge(database, getNow, logger);
  logger.info({ port }, 'Listening');

  return {
    port,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), stopPurge()]);
      await database.$client.end();
    },
  };
}

/** Runs the server until the process receives SIGINT or SIGTERM. */
export async function runServer(options: ServerOptions): Promise<void> {
  const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startServer(options);
  options.logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await server.stop();
}
