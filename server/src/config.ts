import { z } from 'zod';

export class ConfigError extends Error {}

function createErrorOption(expectedValue: string) {
  return {
    error: ({ input }: { input?: unknown }) =>
      `${input === undefined ? 'is not set' : 'is invalid'}: expected ${expectedValue}`,
  };
}

const PORT_ERROR = createErrorOption('a port number from 0 to 65535');

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  createErrorOption(
    'comma-separated IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  ),
);

export const storageConfigSchema = z.object({
  DATABASE_URL: z
    .string(createErrorOption('a URL such as postgres://user:password@host:5432/database'))
    .regex(/^postgres(ql)?:\/\//),
  MEDIA_DIRECTORY: z.string(createErrorOption('the directory that stores uploaded files')),
});

export const serverConfigSchema = storageConfigSchema.extend({
  PORT: z.coerce.number(PORT_ERROR).int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      ...createErrorOption('a URL such as smtps://user:password@host:465'),
    })
    .optional(),
  MAIL_FROM: z.email(createErrorOption('an e-mail address')).optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(proxySchema))
    .default(['loopback']),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], createErrorOption('info, warn, error or silent'))
    .default('info'),
});

/** Throws a `ConfigError` with a line per invalid variable. An empty variable counts as unset. */
export function parseConfig<T>(
  schema: z.ZodType<T>,
  environment: Record<string, string | undefined>,
): T {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new ConfigError(lines.join('\n'));
}

/** A rejection handler that reports the root cause as a fault of `variableName`. */
export function rethrowAsConfigError(variableName: string) {
  return function rethrowRootCause(error: NodeJS.ErrnoException): never {
    if (error.cause instanceof Error) rethrowRootCause(error.cause);
    // A connection that failed on every address of a host has a code and no message.
    throw new ConfigError(`${variableName} is unusable: ${error.message || error.code}`);
  };
}
