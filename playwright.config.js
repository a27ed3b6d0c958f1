import { defineConfig } from '@playwright/test';
import { chromiumArguments, findChromium } from './dev/chromium';

/** Run by `npm run test:screens` instead of `npm test`, which must finish in ten minutes on two cores. */
const SCREENS_SUITE =
  '{accessibility,closedJob,drawingCanvas,jobLifecycle,keyboard,longHistory,overlays,records,safety,tabs,transfer}.spec.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testIgnore: SCREENS_SUITE },
    { name: 'screens', testMatch: SCREENS_SUITE },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    // Precaching the whole site in every test is slow. A test that reloads offline sets this to 'allow'.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: chromiumArguments },
  },
});
