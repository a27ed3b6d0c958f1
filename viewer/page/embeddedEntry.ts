/** The editor's 3D page: a WebView on a phone and a sandboxed frame on the website. */
import type { ViewerCommand, ViewerEvent } from '../protocol';
import { darkPalette } from './palettes';
import { SceneViewer } from './SceneViewer';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** Keeps the scaffold clear of the app's controls over the top of the page. */
const CONTROL_INSET_PIXELS = 44;

function sendEvent(event: ViewerEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

function reportFailure(reason: string): void {
  sendEvent({ type: 'failed', reason });
}

function startViewer(): void {
  const viewer = new SceneViewer(document.body, {
    palette: darkPalette,
    isInScrollingPage: false,
    topInsetPixels: CONTROL_INSET_PIXELS,
    onTap: (point) => sendEvent({ type: 'tapped', point }),
    onContextLost: () => reportFailure('WebGL context lost'),
  });
  window.addEventListener('message', (event: MessageEvent<unknown>) => {
    if (typeof event.data !== 'string') return;
    const command = JSON.parse(event.data) as ViewerCommand;
    if (command.type === 'setScene') viewer.setScene(command.scene);
    else viewer.setCamera(command.preset);
  });
  window.addEventListener('error', (event) => reportFailure(event.message));
  sendEvent({ type: 'ready' });
}

try {
  startViewer();
} catch (error) {
  reportFailure(String(error));
}
