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
import type { Role } from '@soleboard/core/records/roles';
import { useEffect, type ReactElement } from 'react';
import { isAvailableTo } from './feature';
import { features } from './features';
import { preloadComponent } from './lazyComponent';
import { SignedInNavigator } from './SignedInNavigator';

/** Loads Home's code while the records are still being read, so that its figures appear in the first render. */
function usePreloadedHome(role: Role | undefined): void {
  useEffect(() => {
    if (!role) return;
    const blocks = features.flatMap((feature) => feature.homeBlocks ?? []);
    for (const block of blocks) if (isAvailableTo(role, block)) void preloadComponent(block.component);
  }, [role]);
}

export function RootNavigator(): ReactElement {
  const { status, user } = useSessionStore();
  const company = useRecord('companies', user?.companyId);
  const hasSynced = useQueueStore((state) => state.syncedAt !== null);
  const link = useSignInLink();
  usePreloadedHome(user?.role);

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
