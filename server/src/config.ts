import { homedir } from 'node:os';
import path from 'node:path';
import * as z from 'zod';
import { coachSettingsSchema } from './modules/coach/settings';
import { checkAppleSettings, identitySettingsShape } from './modules/identity/settings';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10;

const countSchema = z.coerce.number().int().positive();

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  /** The default is outside the installation, which an upgrade may replace. */
  ERASURE_LOG_DIRECTORY: z
    .string()
    .refine((directory) => path.isAbsolute(directory), 'must be an absolute path')
    .default(() => path.join(homedir(), '.local/state/cairnwell/erasures')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an email address'),
  AUTH_SECRET: z
    .string()
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
      `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 32)`,
    ),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email('must be an email address'),
  ...identitySettingsShape,
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be a SHA-256 fingerprint'),
  ).default([]),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: createListSchema(
    z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  ).default([]),
  /** No default is safe: unless a proxy is listed, all of its clients share one rate limit. */
  TRUSTED_PROXIES: z
    .string('is required: the reverse proxy’s addresses, or "none" if clients connect directly')
    .pipe(
      z.union(
        [
          z.literal('none').transform((): string[] => []),
          createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
        ],
        'must be "none", or IP addresses and CIDR ranges',
      ),
    ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  SIGN_IN_LIMIT_PER_ACCOUNT: countSchema.default(10),
  SIGN_IN_LIMIT_PER_ADDRESS: countSchema.default(200),
  /** A carrier's address is shared by thousands of subscribers. */
  MAIL_LIMIT_PER_ADDRESS: countSchema.default(300),
  /** Below the app's 15 s request timeout. */
  MAIL_WAIT_MS: countSchema.max(14_000).default(10_000),
  /** Per account. Ten years of heavy use take 88 MB. */
  STORAGE_QUOTA_MB: countSchema.default(500),
  UPLOAD_LIMIT_MB: countSchema.default(200),
  ...coachSettingsSchema.shape,
});

export type ServerConfig = z.output<typeof environmentSchema>;

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Throws a `ConfigError` that names each invalid variable and never its value. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema
    .superRefine(checkAppleSettings)
    .safeParse(Object.fromEntries(nonEmptyEntries), {
      error: (issue) => (issue.input === undefined ? 'is required' : undefined),
    });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}
