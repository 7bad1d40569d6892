import { z, type Hook } from '@hono/zod-openapi';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { AppEnv } from './context.ts';

/** A validation message quotes unknown field names, which can be as long as the request. */
const MAX_MESSAGE_LENGTH = 300;

const errorSchema = z.object({ message: z.string(), requestId: z.string() }).openapi('Error');

export function describeJson<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeError(description: string) {
  return describeJson(errorSchema, description);
}

export const invalidRequestResponse = describeError('The request is invalid. `message` names the first invalid field.');

export const rateLimitedResponse = {
  ...describeError('A rate limit was exceeded.'),
  headers: z.object({ 'Retry-After': z.string().openapi({ description: 'Seconds until the limit resets.' }) }),
};

export const rejectInvalidRequest: Hook<unknown, AppEnv, string, void> = (result) => {
  if (result.success) return;
  const [issue] = result.error.issues;
  const message = `${z.core.toDotPath(issue?.path ?? []) || 'body'}: ${issue?.message ?? 'Invalid input'}`;
  throw new HTTPException(400, { message: message.slice(0, MAX_MESSAGE_LENGTH) });
};

export const handleError: ErrorHandler<AppEnv> = (error, context) => {
  const { logger, requestId } = context.var;
  if (error instanceof HTTPException) return context.json({ message: error.message, requestId }, error.status);
  logger.error({ err: error }, 'Request failed');
  return context.json({ message: 'Internal server error', requestId }, 500);
};
