import { useSessionStore } from '@/stores/sessionStore';
import type { ReactElement } from 'react';
import { AuthFrame } from './AuthFrame';
import { confirmSignOut } from './confirmSignOut';

/** Shown when a sign-in link is opened on a device that is already signed in. */
export function SwitchAccountScreen({ onStay }: { onStay(): void }): ReactElement {
  const email = useSessionStore((state) => state.email);
  return (
    <AuthFrame
      title="You are already signed in"
      message={`This device is signed in as ${email}.`}
      action={{ label: 'Carry on', onPress: onStay }}
      secondaryActions={[{ label: 'Sign out and use this link', onPress: () => confirmSignOut() }]}
    />
  );
}
