import { defineConfig } from '@playwright/test';
import { chromiumArguments, findChromium } from './dev/chromium';

/** The acceptance checks and tap counts. `npm test` runs only these, to finish in ten minutes on two cores. */
const FLOW_TITLES = /Acceptance check| taps\b/;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', grep: FLOW_TITLES },
    { name: 'screens', grepInvert: FLOW_TITLES },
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
