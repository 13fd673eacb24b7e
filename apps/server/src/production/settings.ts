import { z } from 'zod';
import type { Config } from '../platform/config';
import { StartUpError } from './start-up-error';

const MIN_KEY_LENGTH = 32;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function whole(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

export const portNumber = whole(0, 65_535);

export const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a PostgreSQL address: postgres://user:password@host/name');

const key = z.string().min(MIN_KEY_LENGTH, `must have at least ${MIN_KEY_LENGTH} characters`);

// Requests carry account numbers and sign-in codes, and replies are not signed.
const gatewayUrl = z
  .url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true })
  .refine((url) => {
    const { protocol, hostname } = new URL(url);
    return protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname);
  }, 'must be an https:// address, unless it is on this machine')
  .transform((url) => url.replace(/\/+$/, ''));

const environment = z.object({
  DATABASE_URL: databaseUrl,
  SECRET_KEY: key,
  BANK_URL: gatewayUrl,
  BANK_KEY: key,
  SMS_URL: gatewayUrl,
  SMS_KEY: key,
  CARD_NETWORK_KEY: key,
  PUSH_URL: gatewayUrl.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portNumber.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portNumber.optional(),
  WORKERS: whole(1, 256).default(1),
  DATABASE_POOL_SIZE: whole(2, 1000).default(10),
  GATEWAY_TIMEOUT_MS: whole(100, 8000).default(5000),
  TRUSTED_PROXIES: whole(0, 10).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export interface Address {
  host: string;
  port: number;
}

export interface Settings {
  config: Config;
  address: Address;
  metricsAddress?: Address;
  workers: number;
  logLevel: z.output<typeof environment>['LOG_LEVEL'];
}

/** Production's settings. The error names every variable that is missing or wrong, and no value. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data: env, error } = environment.safeParse(given);
  if (error) {
    const problems = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name} ${given[name] ? message : 'is not set'}`;
    });
    throw new StartUpError(['Production cannot start:', ...problems].join('\n'));
  }

  const timeoutMs = env.GATEWAY_TIMEOUT_MS;
  return {
    config: {
      mode: 'production',
      database: { connectionString: env.DATABASE_URL, max: env.DATABASE_POOL_SIZE },
      secretKey: env.SECRET_KEY,
      bank: { url: env.BANK_URL, key: env.BANK_KEY, timeoutMs },
      sms: { url: env.SMS_URL, key: env.SMS_KEY, timeoutMs },
      push: { url: env.PUSH_URL, accessToken: env.EXPO_ACCESS_TOKEN },
      cardNetworkKey: env.CARD_NETWORK_KEY,
      trustedProxies: env.TRUSTED_PROXIES,
    },
    address: { host: env.HOST, port: env.PORT },
    metricsAddress:
      env.METRICS_PORT === undefined
        ? undefined
        : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    workers: env.WORKERS,
    logLevel: env.LOG_LEVEL,
  };
}
