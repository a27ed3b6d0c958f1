/** A browser cannot schedule a notification, so these are timers that run while the page is open. */
import type { PushService } from '@/device/types';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const pressListeners = new Set<(id: string) => void>();

function hasPermission(): boolean {
  return 'Notification' in window && Notification.permission === 'granted';
}

async function showNotification(id: string, title: string, body: string): Promise<void> {
  timers.delete(id);
  if (!hasPermission()) return;
  const options = { body, tag: id };
  try {
    new Notification(title, options).addEventListener('click', () => {
      window.focus();
      pressListeners.forEach((listener) => listener(id));
    });
  } catch {
    // Phone browsers throw from the constructor and allow only a service worker's notifications.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  }
}

export const push: PushService = {
  async register() {
    // Browsers ignore or penalise a permission prompt that does not follow a press.
    if ('Notification' in window && navigator.userActivation?.isActive) await Notification.requestPermission();
    return hasPermission();
  },

  async schedule(id, when, title, body) {
    clearTimeout(timers.get(id));
    timers.set(
      id,
      setTimeout(() => showNotification(id, title, body), when.getTime() - Date.now()),
    );
  },

  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },

  listScheduledIds: async () => [...timers.keys()],

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
