/** The requests that lead to a session: signing in, then creating or joining a company. */
import { getDevice } from '@/device/current';
import { useSessionStore } from '@/stores/sessionStore';
import type { SessionBody } from '@soleboard/core/records/protocol';
import type { RecordOf } from '@soleboard/core/records/registry';
import { api } from './api';
import { RequestError } from './errors';
import { restoreSession, storeAccount, type Account } from './sessionService';

export async function requestSignInLink(email: string): Promise<void> {
  await api.post('/auth/link', { email });
  useSessionStore.setState({ email });
}

/** `onVerified` runs once the link is spent, before the session opens. */
export async function verifySignInLink(linkToken: string, onVerified: () => void): Promise<void> {
  const { token, ...account } = (await api.post<SessionBody & Account>('/auth/verify', { token: linkToken })).data;
  await getDevice().keystore.writeToken(token);
  await storeAccount(account);
  getDevice().tabs?.broadcast('sessionChanged');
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
  getDevice().tabs?.broadcast('sessionChanged');
  await restoreSession();
}

export async function createCompany(values: object): Promise<void> {
  await enterCompany(await requestCompany(values));
}

/** Accepts the invite from `companyId`. */
export async function joinCompany(companyId: string): Promise<void> {
  await enterCompany((await api.post<{ user: RecordOf<'users'> }>('/auth/join', { companyId })).data.user);
}
