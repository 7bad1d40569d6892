import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import type { AppEnv } from './context.ts';

export const MAX_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_RECORD_COUNT = 10_000;

export const limitBodySize: MiddlewareHandler<AppEnv> = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: (context) => {
    // The rest of the body stays unread, so the client must not reuse the connection.
    context.header('Connection', 'close');
    throw new HTTPException(413, { message: `The request body exceeds ${MAX_BODY_BYTES} bytes` });
  },
});

/** Counts before validation, whose cost grows with the number of records. The validator reports malformed JSON. */
export const limitRecordCount: MiddlewareHandler<AppEnv> = async (context, next) => {
  const body = await context.req.json<unknown>().catch(() => null);
  const lists = typeof body === 'object' && body !== null ? Object.values(body).filter(Array.isArray) : [];
  const recordCount = lists.reduce((total, list) => total + list.length, 0);
  if (recordCount > MAX_RECORD_COUNT) {
    throw new HTTPException(413, {
      message: `The request has ${recordCount} records; the limit is ${MAX_RECORD_COUNT}`,
    });
  }
  await next();
};
