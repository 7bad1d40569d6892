import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { HTTPException } from 'hono/http-exception';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import type { AppEnv, RateLimits } from './context.ts';

const WINDOW_MS = 60_000;

/**
 * A device sends 11 requests for a full account, and 2 for each later sync. The address limits are higher because a
 * mobile carrier puts many users behind one address.
 */
export const DEFAULT_RATE_LIMITS: RateLimits = { signInsPerAddress: 60, syncsPerAddress: 3000, syncsPerAccount: 300 };

function createRateLimit(limit: number, keyGenerator: (context: Context<AppEnv>) => string): MiddlewareHandler<AppEnv> {
  return rateLimiter<AppEnv>({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator,
    handler: () => {
      throw new HTTPException(429, { message: `More than ${limit} requests per minute` });
    },
  });
}

/** An IPv6 subscriber controls a whole /64 network, so it counts as one client. */
function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6 ? parsedAddress.parts.slice(0, 4).join(':') : parsedAddress.toString();
}

/** The client is the nearest address in the X-Forwarded-For chain that is not one of `trustedProxies`. */
export function limitByAddress(limit: number, trustedProxies: string[]): MiddlewareHandler<AppEnv> {
  const isTrusted = proxyAddress.compile(trustedProxies);
  return createRateLimit(limit, (context) => getAddressKey(proxyAddress(context.env.incoming, isTrusted)));
}

export function limitByAccount(limit: number): MiddlewareHandler<AppEnv> {
  return createRateLimit(limit, (context) => String(context.var.accountId));
}
