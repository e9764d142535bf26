import { defineConfig } from '@playwright/test';

import { CHROMIUM } from './e2e/support/browser';

const port = process.env.E2E_PORT ?? '4173';
const address = `http://127.0.0.1:${port}`;

// Tests run on the web build in dist/, so run `npm run build` first.
export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  // Only for a browser that froze: see e2e/support/frozen-browser.ts.
  retries: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: address,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: CHROMIUM,
  },
  projects: [{ name: 'checks' }, { name: 'screenshots', testMatch: 'screenshots.ts' }],
  webServer: {
    command: 'npm run server',
    url: `${address}/health`,
    env: { PORT: port, DATA_DIR: 'test-results/data', RATE_LIMIT_SCALE: '1000' },
  },
});
