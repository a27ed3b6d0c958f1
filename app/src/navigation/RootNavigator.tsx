import { ErrorState, LoadingState } from '@/components/common';
import { useRecord } from '@/hooks/useRecords';
import { CreateCompanyScreen } from '@/screens/auth/CreateCompanyScreen';
import { FirstSyncScreen } from '@/screens/auth/FirstSyncScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SwitchAccountScreen } from '@/screens/auth/SwitchAccountScreen';
import { useSignInLink } from '@/screens/auth/useSignInLink';
import { restoreSession } from '@/services/sessionService';
import { useQueueStore } from '@/stores/queueStore';
import { useSessionStore } from '@/stores/sessionStore';
import type { ReactElement } from 'react';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator(): ReactElement {
  const status = useSessionStore((state) => state.status);
  const user = useSessionStore((state) => state.user);
  const company = useRecord('companies', user?.companyId);
  const hasSynced = useQueueStore((state) => state.syncedAt !== null);
  const link = useSignInLink();

  if (status === 'loading' || link.token === undefined) return <LoadingState message="Opening Soleboard" />;
  if (status === 'unreadable') {
    return (
      <ErrorState
        title="Soleboard could not open its records"
        message="Check that this device has free space and allows storage."
        onRetry={restoreSession}
      />
    );
  }
  if (status === 'signedOut') return <SignInScreen linkToken={link.token} onLinkUsed={link.clear} />;
  if (link.token) return <SwitchAccountScreen onStay={link.clear} />;
  if (!user) return <CreateCompanyScreen />;
  // A partial copy could show a wrong tag state or balance, so screens wait for the first full sync.
  return company && hasSynced ? <SignedInNavigator role={user.role} /> : <FirstSyncScreen />;
}
