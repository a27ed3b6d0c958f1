import type { RecordOf } from '@soleboard/core/records/registry';
import { create } from 'zustand';

export interface SessionState {
  status: 'loading' | 'unreadable' | 'signedOut' | 'needsCompany' | 'signedIn';
  token: string | null;
  email: string;
  user: RecordOf<'users'> | null;
  /** Why the last session ended, shown on the sign-in screen. */
  notice: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  token: null,
  email: '',
  user: null,
  notice: null,
}));
