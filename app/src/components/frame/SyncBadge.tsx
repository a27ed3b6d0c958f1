import { countItems, useQueueStore } from '@/stores/queueStore';
import { sizes, tones } from '@/theme';
import { useAppNavigation } from '@/navigation/hooks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, StatusTag, Touchable, type Status } from '../common';

export function useSyncStatus(): Status {
  const connection = useQueueStore((state) => state.connection);
  const pendingCount = useQueueStore((state) => countItems(state, 'pending'));
  const refusedCount = useQueueStore((state) => countItems(state, 'refused'));
  const isOffline = connection === 'offline';
  if (refusedCount > 0) {
    return {
      label: `${refusedCount} ${refusedCount === 1 ? 'needs' : 'need'} attention`,
      tone: 'danger',
      icon: 'cloud-alert-outline',
    };
  }
  if (connection === 'storageFull') return { label: 'Storage full', tone: 'danger', icon: 'cloud-alert-outline' };
  if (pendingCount > 0) {
    return {
      label: `${pendingCount} waiting`,
      tone: 'warning',
      icon: isOffline ? 'cloud-off-outline' : 'cloud-upload-outline',
    };
  }
  return isOffline
    ? { label: 'No signal', tone: 'warning', icon: 'cloud-off-outline' }
    : { label: 'Synced', tone: 'good', icon: 'cloud-check-outline' };
}

/** Shows the queue's state and opens the sync screen. `isStacked` fits the narrow sidebar. */
export function SyncBadge({ isStacked }: { isStacked?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  return (
    <Touchable onPress={() => navigation.navigate('Sync')} style={[styles.badge, isStacked && styles.stacked]}>
      {isStacked ? (
        <>
          <Icon name={status.icon} color={tones[status.tone].color} />
          <AppText variant="caption" tone={status.tone} align="center">
            {status.label}
          </AppText>
        </>
      ) : (
        <StatusTag {...status} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: sizes.touch, justifyContent: 'center' },
  stacked: { alignItems: 'center' },
});
