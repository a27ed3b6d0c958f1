import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { loadEnvironmentFile } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const DISABLED_FEATURES = [
  // The address bar's pop-up pages cost about a second of CPU for each new window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  // Each new context would start two renderer processes that it never uses.
  'SpareRendererForSitePerProcess',
  // `--disable-features` replaces Playwright's own list, so those that affect automation or use the network are repeated.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
  'AimEnabled',
  'LensOverlay',
];

export const chromiumArguments = [
  `--disable-features=${DISABLED_FEATURES.join()}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  // Without a graphics card, emulated GPU compositing is several times slower than drawing on the CPU.
  '--disable-gpu',
];

/** Returns `CHROMIUM_PATH`, or the first Chromium on the `PATH`. */
export function findChromium(): string {
  loadEnvironmentFile();
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
