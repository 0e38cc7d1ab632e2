import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const VITE_CONFIG = '--config dev/preview/vite.config.mts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results',
  // The tests share one server, whose clock some of them advance.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screens.ts', timeout: 300_000 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Lagos',
    // Sheets open without an animation.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'node --import @swc-node/register/esm-register dev/main.ts --reset --no-seed',
      cwd: 'server',
      url: `${API_URL}/health`,
      env: {
        PORT: String(API_PORT),
        PUBLIC_URL: API_URL,
        DATABASE_URL: getDatabaseUrl(),
        CORS_ORIGINS: PREVIEW_URL,
      },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      name: 'preview',
      command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG} --host 127.0.0.1`,
      url: PREVIEW_URL,
      env: { PREVIEW_PORT: String(PREVIEW_PORT), TILLWELL_API_URL: API_URL },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
