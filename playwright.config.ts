import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, FAKE_MODEL_PORT } from './e2e/support/environment';

const PHONE = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS = {
  'phone-light': { viewport: PHONE },
  'phone-dark-es': { viewport: PHONE, colorScheme: 'dark', locale: 'es-MX' },
  'small-es': { viewport: { width: 320, height: 568 }, locale: 'es-ES' },
  'tablet-portrait': { viewport: { width: 834, height: 1194 } },
  'tablet-landscape-dark': { viewport: { width: 1194, height: 834 }, colorScheme: 'dark' },
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: PHONE,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      args: ['--disable-gpu'],
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { ...options, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  webServer: [
    {
      command: 'npm run start:temporary --prefix server',
      env: { PORT: String(API_PORT), FAKE_MODEL_PORT: String(FAKE_MODEL_PORT) },
      url: `${API_URL}/health`,
      timeout: 180_000,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `expo export --platform web --no-minify && expo serve --port ${APP_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
