import { z } from 'zod';

const splitList = (text: string): string[] =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(16),
  SERVER_SECRET: z.string({ error: 'expected at least 32 characters' }).min(32),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http(s):// URL' })
    .transform((url) => url.replace(/\/$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp(s):// URL' }),
  MAIL_FROM: z.email({ error: 'expected an email address' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: z.string().default('').transform(splitList),
  TRUSTED_PROXIES: z.string().default('').transform(splitList),
  IP_RATE_LIMIT_FACTOR: z.coerce.number().int().min(1).default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof environmentSchema>;

/** Injection token of the validated {@link Config}. */
export const CONFIG = Symbol('CONFIG');

/** Validates `environment`. The error names each invalid variable and never its value. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
