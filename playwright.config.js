import { defineConfig } from '@playwright/test';
import { chromiumArguments, findChromium } from './dev/chromium';

/** The files that hold an acceptance check. `npm test` runs only these, to finish in ten minutes on two cores. */
const FLOWS_SUITE = '{drawings,money,noSignal,quotes,site,staff,tagScan,terms,timesheets,wallet}.spec.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testMatch: FLOWS_SUITE },
    { name: 'screens', testIgnore: FLOWS_SUITE },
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
