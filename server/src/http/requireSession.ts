import type { MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { findAccountId } from '../accounts/sessions.ts';
import type { Database } from '../db/database.ts';
import type { AppEnv } from './context.ts';

/** Returns 401 for a malformed header too. Hono's `bearerAuth` returns 400, after which the app would not sign in again. */
export function requireSession(database: Database): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const token = /^Bearer (\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
    const accountId = token === undefined ? undefined : await findAccountId(database, token);
    if (accountId === undefined) {
      context.header('WWW-Authenticate', 'Bearer');
      throw new HTTPException(401, { message: 'The bearer token is missing or invalid' });
    }
    context.set('accountId', accountId);
    await next();
  };
}
