import { ErrorState, LoadingState } from '@/components/common';
import { getEngine } from '@/services/sync/activeEngine';
import { useQueueStore } from '@/stores/queueStore';
import type { ReactElement } from 'react';

const failureMessages = {
  offline: 'This device needs signal once, to download your company. After that it works without.',
  storageFull: 'This device is out of space. Free some and try again.',
};

export function FirstSyncScreen(): ReactElement {
  const connection = useQueueStore((state) => state.connection);
  if (connection === 'online') return <LoadingState message="Downloading your company" />;
  return (
    <ErrorState
      title="Your records have not arrived yet"
      message={failureMessages[connection]}
      onRetry={() => getEngine().reconnect()}
    />
  );
}
