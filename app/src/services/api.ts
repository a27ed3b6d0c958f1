import { getDevice } from '@/device/current';
import { useSessionStore } from '@/stores/sessionStore';
import { createHttpClient } from './httpClient';

/** The app's one HTTP client. Writes to records go through `recordService`, which queues them. */
export const api = createHttpClient(() => ({
  serverUrl: getDevice().serverUrl,
  token: useSessionStore.getState().token,
}));
