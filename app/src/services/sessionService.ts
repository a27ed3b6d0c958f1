import { getDevice } from '@/device/current';
import { useQueueStore } from '@/stores/queueStore';
import { useRecordStore } from '@/stores/recordStore';
import { useSessionStore } from '@/stores/sessionStore';
import type { SessionBody } from '@soleboard/core/records/protocol';
import type { RecordOf } from '@soleboard/core/records/registry';
import { isEqual, noop } from 'lodash-es';
import { api } from './api';
import { loadDrafts } from './draftService';
import { RequestError } from './errors';
import { findEngine, setActiveEngine } from './sync/activeEngine';
import { SyncEngine } from './sync/SyncEngine';

const ACCOUNT_KEY = 'v1/account';

interface Account {
  email: string;
  user: RecordOf<'users'> | null;
}

const endNotices = {
  expired: 'Your sign-in has expired. Sign in again and anything waiting on this device will be sent.',
  deactivated: 'Your access to this company has ended, and its records have been removed from this device.',
};

function storeAccount(account: Account): Promise<void> {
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

async function closeSession(options: { erasesData: boolean; notice: string | null }): Promise<void> {
  const { keystore, storage, crashReporter } = getDevice();
  const engine = findEngine();
  useSessionStore.setState({ status: 'loading' });
  try {
    await engine?.stop();
    setActiveEngine(null);
    await keystore.clearToken();
    await storage.removeMany([ACCOUNT_KEY]);
    if (options.erasesData) await engine?.eraseData();
  } finally {
    crashReporter.setCompanyId(null);
    useSessionStore.setState({ status: 'signedOut', token: null, user: null, notice: options.notice });
  }
}

async function openSession(token: string, account: Account): Promise<void> {
  const { storage, files, crashReporter } = getDevice();
  useSessionStore.setState({ token, ...account, notice: null });
  if (!account.user) {
    useSessionStore.setState({ status: 'needsCompany' });
    return;
  }
  const engine = new SyncEngine({
    userId: account.user.id,
    http: api,
    storage,
    files,
    recordStore: useRecordStore,
    queueStore: useQueueStore,
    backoff: { firstDelayMs: 1000, maxDelayMs: 20_000 },
    handleUser: updateUser,
    handleSessionEnd: (reason) =>
      void closeSession({ erasesData: reason === 'deactivated', notice: endNotices[reason] }).catch(reportSyncError),
    reportError: reportSyncError,
  });
  await findEngine()?.stop();
  setActiveEngine(engine);
  crashReporter.setCompanyId(account.user.companyId);
  await loadDrafts();
  await engine.start();
  useSessionStore.setState({ status: 'signedIn' });
}

/** Opens the stored session without using the network. */
export async function restoreSession(): Promise<void> {
  const { keystore, storage, crashReporter } = getDevice();
  try {
    const [token, stored] = await Promise.all([keystore.readToken(), storage.getMany([ACCOUNT_KEY])]);
    const accountJson = stored[ACCOUNT_KEY];
    if (token && accountJson) await openSession(token, JSON.parse(accountJson));
    else useSessionStore.setState({ status: 'signedOut' });
  } catch (error) {
    crashReporter.reportError(error);
    useSessionStore.setState({ status: 'unreadable' });
  }
}

export async function requestSignInLink(email: string): Promise<void> {
  await api.post('/auth/link', { email });
  useSessionStore.setState({ email });
}

/** `onVerified` runs once the link is spent, before the session opens. */
export async function verifySignInLink(linkToken: string, onVerified: () => void): Promise<void> {
  const { token, ...account } = (await api.post<SessionBody & Account>('/auth/verify', { token: linkToken })).data;
  await getDevice().keystore.writeToken(token);
  await storeAccount(account);
  useSessionStore.setState({ status: 'loading' });
  onVerified();
  await restoreSession();
}

async function requestCompany(values: object): Promise<RecordOf<'users'>> {
  try {
    return (await api.post<{ user: RecordOf<'users'> }>('/companies', values)).data.user;
  } catch (error) {
    // An earlier attempt succeeded but its response was lost.
    if (error instanceof RequestError && error.body.user) return error.body.user as RecordOf<'users'>;
    throw error;
  }
}

async function enterCompany(user: RecordOf<'users'>): Promise<void> {
  const { token, email } = useSessionStore.getState();
  if (!token) throw new Error('Cannot enter a company: session token is null');
  await storeAccount({ email, user });
  await openSession(token, { email, user });
}

export async function createCompany(values: object): Promise<void> {
  await enterCompany(await requestCompany(values));
}

/** Accepts the invite from `companyId`. */
export async function joinCompany(companyId: string): Promise<void> {
  await enterCompany((await api.post<{ user: RecordOf<'users'> }>('/auth/join', { companyId })).data.user);
}

/** Signing out of this device works offline; signing out everywhere needs the server. */
export async function signOut(everywhere: boolean = false): Promise<void> {
  const request = api.post('/auth/sign-out', { everywhere }, { timeout: 5000 });
  await (everywhere ? request : request.catch(noop));
  await closeSession({ erasesData: true, notice: null });
}
