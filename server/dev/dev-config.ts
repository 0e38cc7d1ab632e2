import { loadConfig, type Config } from '../src/config/config.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/tillwell_dev';

/** Returns the configuration with local defaults. `overrides` outrank the environment. */
export function loadDevConfig(overrides: Record<string, string> = {}): Config {
  const environment = { ...process.env, ...overrides };
  return loadConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    SERVER_SECRET: 'development-secret-that-protects-nothing',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'no-reply@tillwell.example',
    CORS_ORIGINS: 'http://localhost:5173,http://127.0.0.1:5173',
    IP_RATE_LIMIT_FACTOR: '1000',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
