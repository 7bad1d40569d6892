import { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { HTTPException } from 'hono/http-exception';
import { requestId } from 'hono/request-id';
import type { AppDependencies, AppEnv } from './http/context.ts';
import { handleError, rejectInvalidRequest } from './http/errors.ts';
import { logRequests } from './http/logRequests.ts';
import { registerHealthRoute } from './routes/health.ts';
import { registerSessionRoute } from './routes/session.ts';
import { registerSyncRoutes } from './routes/sync.ts';

/** A cached pull would hide newer records, and a phone's HTTP cache would keep a copy of them. */
const disableCaching: MiddlewareHandler<AppEnv> = (context, next) => {
  context.header('Cache-Control', 'no-store');
  return next();
};

/** `extraMiddleware` runs before every route. */
export function createApp(
  dependencies: AppDependencies,
  extraMiddleware: MiddlewareHandler[] = [],
): OpenAPIHono<AppEnv> {
  const app = new OpenAPIHono<AppEnv>({ defaultHook: rejectInvalidRequest });
  app.use(requestId(), logRequests(dependencies.logger), disableCaching, compress(), ...extraMiddleware);
  registerHealthRoute(app, dependencies);
  registerSessionRoute(app, dependencies);
  registerSyncRoutes(app, dependencies);
  app.notFound((context) => handleError(new HTTPException(404, { message: 'No such route' }), context));
  app.onError(handleError);
  return app;
}
