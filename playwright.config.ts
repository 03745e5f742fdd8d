import { defineConfig } from '@playwright/test';
import { APP_URL, chromiumPath, SERVE_DIST } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Guatemala',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: `npx sirv ${SERVE_DIST.join(' ')}`, url: APP_URL },
});
