import type { ConnectivityService, DeviceServices, Keystore } from '@/device/types';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { EmbeddedPage } from './EmbeddedPage';
import { files } from './files';
import { loadPdfFonts } from './pdfFonts';
import { PdfView } from './PdfView';
import { picker } from './picker';
import { push } from './push';
import { scanner } from './scanner';
import { share } from './share';
import { SignaturePad } from './SignaturePad';
import { storage } from './storage';
import { tabs } from './tabs';
import { WheelInput } from './WheelInput';

const TOKEN_KEY = 'soleboard.session';

const keystore: Keystore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  async writeToken(token) {
    localStorage.setItem(TOKEN_KEY, token);
    // Asks the browser not to evict queued work when the disk runs low.
    void navigator.storage?.persist();
  },
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline', 'visibilitychange']) {
      window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

function openPhoneApp(signInToken: string): void {
  location.assign(`soleboard://app/sign-in?token=${signInToken}`);
}

export const browserDevice: DeviceServices = {
  serverUrl: location.origin,
  openPhoneApp: matchMedia('(pointer: coarse)').matches ? openPhoneApp : undefined,
  storage,
  keystore,
  files,
  picker,
  share,
  connectivity,
  tabs,
  crashReporter: createCrashReporter(import.meta.env.VITE_SENTRY_DSN),
  push,
  scanner,
  loadPdfFonts,
  SignaturePad,
  DateTimeInput,
  PdfView,
  EmbeddedPage,
  WheelInput,
};
