import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 8090;
const chromium =
  process.env.CHROMIUM ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromium },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run -s expo:offline -- serve dev/dist --port ${PORT}`,
        port: PORT,
        env: { BROWSER: 'none' },
      },
});
