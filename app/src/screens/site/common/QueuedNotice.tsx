import { Notice } from '@/components/common';
import { useQueueStore } from '@/stores/queueStore';
import type { ReactElement } from 'react';

/** Says that a signed record has not reached the server, and so has not changed the public tag page. */
export function QueuedNotice({ record }: { record: { syncRevision: number } }): ReactElement | null {
  const isOnline = useQueueStore((state) => state.connection === 'online');
  if (record.syncRevision > 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={isOnline ? 'Saved. Sending it now' : 'Saved. Waiting for signal'}
      message="The office and the tag’s public page will show this once it has synced."
    />
  );
}
