import {amountMinorSchema, DEFAULT_HOURLY_LIMIT, isCurrencyCode} from '@amps/core';
import {z} from 'zod';
import {SECOND} from './clock';
import {readSettings, type Environment} from './settings';

export interface Config {
  sandbox: boolean;
  env: Environment;
  dataDir: string;
  databaseUrl: string | undefined;
  databasePoolSize: number;
  databaseTimeoutMs: number;
  /** With no closing slash. Unless set, the sandbox fills it in once it is listening. */
  publicUrl: string;
  tokenSecret: string;
  pinPepper: string;
  amountLimits: Readonly<Record<string, number>>;
  hourlyLimit: number;
  requestsPerMinute: number;
  maxRequestsInFlight: number;
  maxSockets: number;
  trustedProxies: string[];
  metricsPort: number | undefined;
  metricsHost: string;
  logLevel: string;
}

const count = z.coerce.number().int().positive();
const list = z.string().transform(text => text.split(/[\s,;]+/).filter(Boolean));

const amountLimits = z
  .string()
  .overwrite(text => text.toUpperCase().replace(/\s*[=:]\s*/g, '='))
  .pipe(list)
  .transform((pairs, check) => {
    const limits: Record<string, number> = {};
    for (const pair of pairs) {
      const [, currency = '', minor] = /^([A-Z]{3})=(\d+)$/.exec(pair) ?? [];
      if (!isCurrencyCode(currency) || !amountMinorSchema.safeParse(Number(minor)).success) {
        check.addIssue(`"${pair}" is not an African currency and minor units, as in NGN=5000000`);
      } else if (currency in limits) {
        check.addIssue(`${currency} is given twice`);
      }
      limits[currency] = Number(minor);
    }
    return limits;
  });

const logLevel = z.enum(['debug', 'info', 'warn', 'error', 'silent']);
const postgresUrl = z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://');
const secret = z.string().min(32, 'must have at least 32 characters');
const origin = (protocol: RegExp, error: string): z.ZodType<string, string> =>
  z
    .string()
    .pipe(z.url({protocol, error, abort: true}))
    .refine(url => new URL(url).pathname === '/', 'must have no path')
    .transform(url => new URL(url).origin);

const sharedSettings = z.object({
  AMPS_DATABASE_POOL: count.min(2).default(16),
  AMPS_DATABASE_TIMEOUT: count.max(3600).default(20),
  AMPS_AMOUNT_LIMITS: amountLimits.default({}),
  AMPS_HOURLY_LIMIT: count.default(DEFAULT_HOURLY_LIMIT),
  AMPS_REQUESTS_PER_MINUTE: count.default(6000),
  AMPS_MAX_IN_FLIGHT: count.default(2000),
  AMPS_MAX_SOCKETS: count.default(10_000),
  AMPS_TRUSTED_PROXIES: list
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be addresses or ranges')),
    )
    .default([]),
  AMPS_METRICS_PORT: count.max(65535).optional(),
  AMPS_METRICS_HOST: z.string().default('127.0.0.1'),
});

const liveSettings = sharedSettings.extend({
  DATABASE_URL: postgresUrl,
  AMPS_PUBLIC_URL: origin(/^https$/, 'must be an https address'),
  AMPS_TOKEN_SECRET: secret,
  AMPS_PIN_PEPPER: secret,
  AMPS_LOG_LEVEL: logLevel.default('info'),
});

// Anyone can sign in to the sandbox with its fixed code, so its secrets guard nothing.
const sandboxSettings = sharedSettings.extend({
  DATABASE_URL: postgresUrl.optional(),
  AMPS_PUBLIC_URL: origin(/^https?$/, 'must be an http or https address').default(''),
  AMPS_TOKEN_SECRET: z.string().default('sandbox token secret'),
  AMPS_PIN_PEPPER: z.string().default('sandbox PIN pepper'),
  AMPS_LOG_LEVEL: logLevel.default('warn'),
});

export function platformSettings(sandbox: boolean): z.ZodType<z.infer<typeof sandboxSettings>> {
  return sandbox ? sandboxSettings : liveSettings;
}

export function loadConfig(sandbox: boolean, dataDir: string, env: Environment): Config {
  const values = readSettings(platformSettings, {sandbox, env});
  return {
    sandbox,
    env,
    dataDir,
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.AMPS_DATABASE_POOL,
    databaseTimeoutMs: values.AMPS_DATABASE_TIMEOUT * SECOND,
    publicUrl: values.AMPS_PUBLIC_URL,
    tokenSecret: values.AMPS_TOKEN_SECRET,
    pinPepper: values.AMPS_PIN_PEPPER,
    amountLimits: values.AMPS_AMOUNT_LIMITS,
    hourlyLimit: values.AMPS_HOURLY_LIMIT,
    requestsPerMinute: values.AMPS_REQUESTS_PER_MINUTE,
    maxRequestsInFlight: values.AMPS_MAX_IN_FLIGHT,
    maxSockets: values.AMPS_MAX_SOCKETS,
    trustedProxies: values.AMPS_TRUSTED_PROXIES,
    metricsPort: values.AMPS_METRICS_PORT,
    metricsHost: values.AMPS_METRICS_HOST,
    logLevel: values.AMPS_LOG_LEVEL,
  };
}
