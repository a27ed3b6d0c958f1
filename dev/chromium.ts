import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { loadEnvironmentFile } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const chromiumArguments = [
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
