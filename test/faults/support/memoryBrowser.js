import { createMemoryFiles, createMemoryStorage } from '../../support/memoryDevice';

/** `openTab` returns `SyncedDevice` options. Tabs share the storage, files and locks, and hear each other's events. */
export function createMemoryBrowser() {
  const storage = createMemoryStorage();
  const files = createMemoryFiles();
  const releasesByLockName = new Map();
  const subscriptions = new Set();

  async function acquireLock(name) {
    const previousRelease = releasesByLockName.get(name);
    let releaseLock;
    releasesByLockName.set(name, new Promise((resolve) => (releaseLock = resolve)));
    await previousRelease;
    return releaseLock;
  }

  function openTab() {
    const tabs = {
      acquireLock,
      broadcast(event) {
        for (const subscription of subscriptions) {
          if (subscription.tabs !== tabs && subscription.event === event) queueMicrotask(subscription.listener);
        }
      },
      subscribe(event, listener) {
        const subscription = { tabs, event, listener };
        subscriptions.add(subscription);
        return () => subscriptions.delete(subscription);
      },
    };
    return { storage, files, tabs };
  }

  return { openTab };
}
