import { getDevice } from '@/device/current';
import { isSignedWork, useQueueStore, type QueueItem } from '@/stores/queueStore';
import { useRecordStore } from '@/stores/recordStore';
import { useSessionStore } from '@/stores/sessionStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatCount } from '@soleboard/core/rules/text';
import { isEqual, noop } from 'lodash-es';
import { api } from './api';
import { loadDrafts } from './draftService';
import { RequestError } from './errors';
import { findEngine, setActiveEngine } from './sync/activeEngine';
import { Mutex } from './sync/Mutex';
import { SyncEngine } from './sync/SyncEngine';

const ACCOUNT_KEY = 'v1/account';

export interface Account {
  email: string;
  user: RecordOf<'users'> | null;
}

interface SessionEnd {
  /** Erases the account's data, except undelivered items that match. Without it, nothing is erased. */
  isKept?(item: QueueItem): boolean;
  getNotice?(keptCount: number): string;
}

const sessionEnds: Record<'expired' | 'deactivated', SessionEnd> = {
  expired: {
    getNotice: () => 'Your sign-in has expired. Sign in again and anything waiting on this device will be sent.',
  },
  deactivated: {
    isKept: isSignedWork,
    getNotice(keptCount) {
      const notice = 'Your access to this company has ended, and its records have been removed from this device.';
      if (keptCount === 0) return notice;
      return `${notice} ${formatCount(keptCount, 'signed record has', 'signed records have')} not reached the office and will stay here. Ask the office to give your access back, then sign in and open Needs attention.`;
    },
  },
};

/** Opening and closing a session can each be started by the user, the server or another tab. */
const sessionMutex = new Mutex('session');
/** While true, the feed's 401 is the expected result of signing out, not an expiry. */
let isSigningOut = false;

export function storeAccount(account: Account): Promise<void> {
  return getDevice().storage.setMany({ [ACCOUNT_KEY]: JSON.stringify(account) });
}

/** Sends only the status and code of a failed call, because its message can hold customers' details. */
function reportSyncError(error: unknown): void {
  const report =
    error instanceof RequestError
      ? new Error(`Sync request failed: status ${error.status}, code ${error.body.code}`)
      : error;
  getDevice().crashReporter.reportError(report);
}

function updateUser(user: RecordOf<'users'>): void {
  const { email, user: previous } = useSessionStore.getState();
  if (isEqual(user, previous)) return;
  useSessionStore.setState({ user });
  storeAccount({ email, user }).catch(reportSyncError);
}

async function stopEngine(): Promise<void> {
  await findEngine()?.stop();
  setActiveEngine(null);
}

function showSignedIn(): void {
  useSessionStore.setState({ status: 'signedIn' });
}

function showSignedOut(notice: string | null): void {
  getDevice().crashReporter.setCompanyId(null);
  useSessionStore.setState({ status: 'signedOut', token: null, user: null, notice });
}

function closeSession(engine: SyncEngine | null, { isKept, getNotice }: SessionEnd): Promise<void> {
  const { keystore, storage } = getDevice();
  const { token } = useSessionStore.getState();
  return sessionMutex.runExclusive(async () => {
    const storedToken = await keystore.readToken();
    useSessionStore.setState({ status: 'loading' });
    // Another tab has signed in since this session opened.
    if (storedToken && storedToken !== token) return openStoredSession();
    let keptCount = 0;
    try {
      await stopEngine();
      await keystore.clearToken();
      await storage.removeMany([ACCOUNT_KEY]);
      if (engine && isKept) keptCount = await engine.eraseData(isKept);
    } finally {
      showSignedOut(getNotice?.(keptCount) ?? null);
    }
  });
}

async function openSession(token: string, account: Account): Promise<void> {
  const { storage, files, tabs, crashReporter } = getDevice();
  useSessionStore.setState({ token, ...account, notice: null });
  if (!account.user) {
    useSessionStore.setState({ status: 'needsCompany' });
    return;
  }
  const engine: SyncEngine = new SyncEngine({
    userId: account.user.id,
    http: api,
    storage,
    files,
    tabs,
    recordStore: useRecordStore,
    queueStore: useQueueStore,
    backoff: { firstDelayMs: 1000, maxDelayMs: 20_000 },
    handleUser: updateUser,
    handleSessionEnd(reason) {
      if (!isSigningOut) closeSession(engine, sessionEnds[reason]).catch(reportSyncError);
    },
    reportError: reportSyncError,
  });
  setActiveEngine(engine);
  crashReporter.setCompanyId(account.user.companyId);
  await loadDrafts();
  await engine.start(showSignedIn);
  showSignedIn();
}

async function openStoredSession(): Promise<void> {
  const { keystore, storage, crashReporter } = getDevice();
  try {
    await stopEngine();
    const [token, stored] = await Promise.all([keystore.readToken(), storage.getMany([ACCOUNT_KEY])]);
    const accountJson = stored[ACCOUNT_KEY];
    if (token && accountJson) await openSession(token, JSON.parse(accountJson));
    else showSignedOut(null);
  } catch (error) {
    crashReporter.reportError(error);
    useSessionStore.setState({ status: 'unreadable' });
  }
}

/** Opens the stored session without using the network. */
export function restoreSession(): Promise<void> {
  return sessionMutex.runExclusive(openStoredSession);
}

async function reopenChangedSession(): Promise<void> {
  const storedToken = await getDevice().keystore.readToken();
  const { token, status } = useSessionStore.getState();
  if (storedToken === token && status === 'signedIn') return;
  useSessionStore.setState({ status: 'loading' });
  await openStoredSession();
}

/** Signs this tab in or out when another tab does. Returns an unsubscribe function where there are tabs. */
export function followOtherTabs(): (() => void) | undefined {
  return getDevice().tabs?.subscribe(
    'sessionChanged',
    () => void sessionMutex.runExclusive(reopenChangedSession).catch(reportSyncError),
  );
}

/** Lists the writes of every tab that have not reached the server. */
export async function listUnsentItems(): Promise<QueueItem[]> {
  await findEngine()?.queue.load();
  return useQueueStore.getState().items.filter((item) => item.state !== 'delivered');
}

/**
 * Signing out of this device works offline; signing out everywhere needs the server. Unsent writes that are not among
 * `discardedItems`, such as one that another tab has just made, stay on the device for the account's next sign-in.
 */
export async function signOut(everywhere: boolean = false, discardedItems: QueueItem[] = []): Promise<void> {
  const engine = findEngine();
  const request = api.post('/auth/sign-out', { everywhere }, { timeout: 5000 });
  isSigningOut = true;
  try {
    await (everywhere ? request : request.catch(noop));
    await closeSession(engine, { isKept: (item) => !discardedItems.some(({ id }) => id === item.id) });
  } finally {
    isSigningOut = false;
    getDevice().tabs?.broadcast('sessionChanged');
  }
}
