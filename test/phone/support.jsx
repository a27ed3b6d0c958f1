import { App } from '@/App';
import { installDevice } from '@/device/current';
import { findEngine } from '@/services/sync/activeEngine';
import { useSessionStore } from '@/stores/sessionStore';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Dimensions, Linking, View } from 'react-native';
import { createMemoryFiles, createMemoryPush, createMemoryStorage } from '../support/memoryDevice';

export const windowSizes = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const urlListeners = new Set();

function readFont(weight) {
  return readFileSync(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`), 'base64');
}

export function createFakeDevice() {
  let token = null;
  return {
    serverUrl: process.env.TEST_SERVER_URL,
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    keystore: {
      readToken: async () => token,
      writeToken: async (value) => void (token = value),
      clearToken: async () => void (token = null),
    },
    picker: { pickPhotos: jest.fn(), pickDocument: jest.fn() },
    share: { shareFile: jest.fn(), saveFile: jest.fn(), copyText: jest.fn(), openUrl: jest.fn() },
    connectivity: { subscribe: () => () => undefined },
    crashReporter: { setCompanyId: jest.fn(), reportError: (error) => console.error(error.stack) },
    push: createMemoryPush(),
    scanner: { ScannerView: View, permissionHelp: '' },
    loadPdfFonts: async () => ({ regular: readFont('400Regular'), bold: readFont('600SemiBold') }),
    SignaturePad: View,
    DateTimeInput: View,
    PdfView: View,
    EmbeddedPage: View,
  };
}

export function mountApp({ device = createFakeDevice(), size = windowSizes.phone, initialUrl = null } = {}) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  installDevice(device);
  render(<App />);
  return device;
}

export async function unmountApp() {
  await cleanupAsync();
  await findEngine()?.stop();
  useSessionStore.setState(useSessionStore.getInitialState());
}

/** Delivers `url` to the running app, as the operating system does when a link is tapped. */
export function openLink(url) {
  return act(async () => [...urlListeners].forEach((listener) => listener({ url })));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function requestLink(email) {
  const response = await fetch(`${process.env.TEST_INBOX_URL}/sign-in`, {
    method: 'POST',
    body: new URLSearchParams({ email }),
    redirect: 'manual',
  });
  return response.headers.get('location');
}

export async function signInApp(email) {
  await screen.findByLabelText('E-mail address');
  await openLink(await requestLink(email));
  await pressButton('Sign in');
  await screen.findByRole('tab', { name: 'Jobs' });
}
