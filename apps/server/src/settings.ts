import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { REQUEST_TIMEOUT_MS } from '@warmread/contracts';
import { z } from 'zod';

import { StartupError } from './errors';

export type Environment = Record<string, string | undefined>;

/** Leaves time to count a reading and send it before the app gives up. */
const LONGEST_DEADLINE_MS = REQUEST_TIMEOUT_MS - 5_000;
const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

const text = z.string('is not set');

function wholeNumber(min: number, max = 1_000_000_000) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).refine(n => Number.isInteger(n) && n >= min && n <= max, error);
}

/** A path whose file is read and checked now, not at the first purchase. */
function file<T>(description: string, parse: (content: Buffer) => T) {
  return text.transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of ${description}`);
      return z.NEVER;
    }
  });
}

const toPem = (key: Buffer | string) =>
  createPrivateKey(key).export({ type: 'pkcs8', format: 'pem' }).toString();

const coreSchema = z
  .object({
    DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
    WARMREAD_API_HOST: text.optional(),
    WARMREAD_API_PORT: wholeNumber(0, 65_535).default(8787),
    WARMREAD_DATABASE_CONNECTIONS: wholeNumber(1, 1_000).default(10),
    WARMREAD_DEADLINE_MS: wholeNumber(1, LONGEST_DEADLINE_MS).default(LONGEST_DEADLINE_MS),
    WARMREAD_REQUESTS_PER_MINUTE: wholeNumber(1).default(60),
    WARMREAD_TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    WARMREAD_DAILY_CALLS_PER_FREE_USER: wholeNumber(1).default(20),
    WARMREAD_DAILY_CALLS_PER_SUBSCRIBER: wholeNumber(1).default(90),
    WARMREAD_DAILY_FREE_CALLS: wholeNumber(0).default(5_000),
    WARMREAD_LOG_LEVEL: z
      .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
      .default('info'),
  })
  .transform(env => ({
    database: { url: env.DATABASE_URL, connections: env.WARMREAD_DATABASE_CONNECTIONS },
    address: { host: env.WARMREAD_API_HOST, port: env.WARMREAD_API_PORT },
    deadlineMs: env.WARMREAD_DEADLINE_MS,
    rateLimit: {
      requestsPerMinute: env.WARMREAD_REQUESTS_PER_MINUTE,
      trustedProxies: env.WARMREAD_TRUSTED_PROXIES,
    },
    callCeilings: {
      perUser: {
        free: env.WARMREAD_DAILY_CALLS_PER_FREE_USER,
        premium: env.WARMREAD_DAILY_CALLS_PER_SUBSCRIBER,
      },
      allFreeUsers: env.WARMREAD_DAILY_FREE_CALLS,
    },
    logLevel: env.WARMREAD_LOG_LEVEL,
  }));

const anthropicSchema = z
  .object({
    WARMREAD_ANTHROPIC_KEY: text,
    WARMREAD_ANTHROPIC_URL: z
      .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
      .default('https://api.anthropic.com'),
    WARMREAD_MODEL: text.default('claude-sonnet-5-6'),
  })
  .transform(env => ({
    apiKey: env.WARMREAD_ANTHROPIC_KEY,
    baseURL: env.WARMREAD_ANTHROPIC_URL,
    model: env.WARMREAD_MODEL,
  }));

const appleSchema = z
  .object({
    WARMREAD_APPLE_APP_ID: text.regex(/^\d+$/, 'must be a number').transform(Number),
    WARMREAD_APPLE_ISSUER_ID: text,
    WARMREAD_APPLE_KEY_ID: text,
    WARMREAD_APPLE_KEY_FILE: file('a .p8 private key', toPem),
    WARMREAD_APPLE_ROOT_FILE: file('a certificate', content => new X509Certificate(content).raw),
  })
  .transform(env => ({
    appAppleId: env.WARMREAD_APPLE_APP_ID,
    issuerId: env.WARMREAD_APPLE_ISSUER_ID,
    keyId: env.WARMREAD_APPLE_KEY_ID,
    signingKey: env.WARMREAD_APPLE_KEY_FILE,
    rootCertificate: env.WARMREAD_APPLE_ROOT_FILE,
  }));

const serviceAccountSchema = z
  .object({ client_email: z.string(), private_key: z.string() })
  .transform(account => ({ email: account.client_email, key: toPem(account.private_key) }));

const googleSchema = z
  .object({
    WARMREAD_GOOGLE_KEY_FILE: file("a service account's JSON key", content =>
      serviceAccountSchema.parse(JSON.parse(content.toString()))
    ),
  })
  .transform(env => env.WARMREAD_GOOGLE_KEY_FILE);

export type CoreSettings = z.infer<typeof coreSchema>;
export type AnthropicSettings = z.infer<typeof anthropicSchema>;
export type AppleSettings = z.infer<typeof appleSchema>;
export type GoogleSettings = z.infer<typeof googleSchema>;

const settingsSchema = z.object({
  core: coreSchema,
  anthropic: anthropicSchema,
  apple: appleSchema.optional(),
  google: googleSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The variables that start with `prefix`, if any is set. A blank one counts as unset. */
function variables(env: Environment, prefix = ''): Environment | undefined {
  const entries = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([name, value]) => value && name.startsWith(prefix));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Names every wrong setting at once, and none of their values. */
function check<T>(schema: z.ZodType<T>, input: unknown = {}): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues.map(issue => `${String(issue.path.at(-1))} ${issue.message}`);
  throw new StartupError(`${faults.join('; ')}. See .env.example.`);
}

/** Everything that production needs. A store is on as soon as one of its settings is set. */
export function readSettings(env: Environment): Settings {
  const all = variables(env) ?? {};
  return check(settingsSchema, {
    core: all,
    anthropic: all,
    apple: variables(env, 'WARMREAD_APPLE_'),
    google: variables(env, 'WARMREAD_GOOGLE_'),
  });
}

export function readCoreSettings(env: Environment): CoreSettings {
  return check(coreSchema, variables(env));
}

export function readAnthropicSettings(env: Environment): AnthropicSettings {
  return check(anthropicSchema, variables(env));
}
