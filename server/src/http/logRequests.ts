import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import type { AppEnv } from './context.ts';

/** Logs one line per request: the matched route, and no URL, header, body or client address. */
export function logRequests(rootLogger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    const logger = rootLogger.child({ requestId: context.var.requestId });
    context.set('logger', logger);
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    const route = routePath(context, -1);
    logger.info({ method: context.req.method, route, status: context.res.status, durationMs }, 'Request');
  };
}
