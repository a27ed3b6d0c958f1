import { EmptyState, ListRow, Notice, RowCard, Section } from '@/components/common';
import { Screen } from '@/components/frame';
import { getEngine } from '@/services/sync/activeEngine';
import { useQueueStore } from '@/stores/queueStore';
import { formatInstant } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { describeItem } from './describeItem';
import { RefusedItemCard } from './RefusedItemCard';

export function SyncScreen(): ReactElement {
  const { items, connection, syncedAt } = useQueueStore();
  const refusedItems = items.filter((item) => item.state === 'refused');
  const pendingItems = items.filter((item) => item.state === 'pending');
  const lastSynced = syncedAt ? `Last synced ${formatInstant(syncedAt)}.` : '';

  return (
    <Screen
      title="Sync"
      layout="form"
      actions={[{ label: 'Sync now', icon: 'sync', onPress: () => getEngine().reconnect() }]}
    >
      {connection === 'offline' && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title="No signal"
          message={`Your work is saved on this device and goes when signal returns. ${lastSynced}`}
        />
      )}
      {connection === 'storageFull' && (
        <Notice
          tone="danger"
          title="This device is out of space"
          message="Other people’s changes cannot be stored. Free some space."
        />
      )}
      {refusedItems.length > 0 && (
        <Section
          title="Needs attention"
          hint="The server did not accept these. They stay here until you send them again or discard them."
        >
          {refusedItems.map((item) => (
            <RefusedItemCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {pendingItems.length > 0 && (
        <Section title="Waiting to send">
          <RowCard>
            {pendingItems.map((item) => (
              <ListRow
                key={item.id}
                title={item.label}
                subtitle={describeItem(item)}
                icon="cloud-upload-outline"
                tone="warning"
              />
            ))}
          </RowCard>
        </Section>
      )}
      {refusedItems.length + pendingItems.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="good"
          title="Nothing is waiting"
          message={`Everything on this device has reached the server. ${lastSynced}`}
        />
      )}
    </Screen>
  );
}
