import type { TabEvent, TabService } from '@/device/types';
import { noop } from 'lodash-es';

/** A browser can suspend a hidden tab while it holds a lock, so a visible tab takes the lock over after this timeout. */
const LOCK_TIMEOUT_MS = 20_000;

const channel = new BroadcastChannel('soleboard');

function requestLock(name: string, options: LockOptions): Promise<() => void> {
  return new Promise((resolve, reject) => {
    const holdLock = (): Promise<void> => new Promise((releaseLock) => resolve(() => releaseLock()));
    navigator.locks.request(`soleboard.${name}`, options, holdLock).catch(reject);
  });
}

async function acquireLock(name: string, signal?: AbortSignal): Promise<() => void> {
  // Web Locks need HTTPS or localhost.
  if (!navigator.locks) return noop;
  const controller = new AbortController();
  const stopWaiting = (): void => controller.abort();
  const timer = setInterval(() => document.visibilityState === 'visible' && stopWaiting(), LOCK_TIMEOUT_MS);
  signal?.addEventListener('abort', stopWaiting);
  try {
    return await requestLock(name, { signal: controller.signal });
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    if (!hasTimedOut) throw error;
    return await requestLock(name, { steal: true });
  } finally {
    clearInterval(timer);
    signal?.removeEventListener('abort', stopWaiting);
  }
}

export const tabs: TabService = {
  acquireLock,
  broadcast: (event) => channel.postMessage(event),
  subscribe(event, listener) {
    const handleMessage = ({ data }: MessageEvent<TabEvent>): void => {
      if (data === event) listener();
    };
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  },
};
