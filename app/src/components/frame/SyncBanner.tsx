import { countItems, useQueueStore } from '@/stores/queueStore';
import { space, tones } from '@/theme';
import { useAppNavigation } from '@/navigation/hooks';
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../common';
import { useSyncStatus } from './SyncBadge';

/** A strip under a phone's header while there is no signal or something needs attention. */
export function SyncBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const route = useRoute();
  const { label, tone, icon } = useSyncStatus();
  const isOffline = useQueueStore((state) => state.connection === 'offline');
  const pendingCount = useQueueStore((state) => countItems(state, 'pending'));
  if (route.name === 'Sync' || (tone !== 'danger' && !isOffline)) return null;

  const offlineMessage =
    pendingCount > 0
      ? `No signal. Saved on this phone · ${pendingCount} waiting`
      : 'No signal. You can carry on working';
  return (
    <Touchable
      onPress={() => navigation.navigate('Sync')}
      hitSlop={space.sm}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tones[tone].color} />
      <AppText variant="label" tone={tone}>
        {tone === 'danger' ? `Not synced · ${label}` : offlineMessage}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
