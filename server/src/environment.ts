import { existsSync } from 'node:fs';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';

/** A setting that the operator must correct. Its message is printed without a stack trace. */
export class ConfigurationError extends Error {}

function isValidProxyList(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is not set. Copy server/.env.example to server/.env and enter the address of PostgreSQL' })
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://user:password@host:5432/database'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback,linklocal,uniquelocal')
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine(isValidProxyList, 'must be a comma-separated list of IP addresses or CIDR ranges'),
  APPLE_APP_ID: z.coerce.number().int().positive().optional(),
  APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Validates `variables`. An empty value counts as unset. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new ConfigurationError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}

/** Validates the process environment, completed from `.env` in the working directory if that file exists. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return parseEnvironment(process.env);
}
