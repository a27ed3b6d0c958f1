import { AppText, Fill, Icon, Notice } from '@/components/common';
import { getTagIcon } from '@/components/site/tagStatus';
import { useQueueStore } from '@/stores/queueStore';
import { colors, radii, space, tones } from '@/theme';
import { siteSizes } from '@/theme/site';
import { formatInstant, MINUTE_MS } from '@soleboard/core/rules/calendar';
import type { Tag } from '@soleboard/core/site/tagState';
import { describeTag } from '@soleboard/core/site/tagWording';
import { formatCount } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A connected device syncs at least twice a minute, so an older copy means that the connection has stalled. */
const STALE_AGE_MINUTES = 2;

function formatAge(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 48) return formatCount(Math.floor(hourCount / 24), 'day');
  return hourCount > 0 ? formatCount(hourCount, 'hour') : formatCount(Math.max(1, minuteCount), 'minute');
}

/** Says how old this device's copy is, whenever it may have missed a change. */
export function SyncAgeNotice(): ReactElement | null {
  const syncedAt = useQueueStore((state) => state.syncedAt);
  const isOnline = useQueueStore((state) => state.connection === 'online');
  if (!syncedAt) return null;
  const ageMinutes = Math.floor((Date.now() - Date.parse(syncedAt)) / MINUTE_MS);
  if (isOnline && ageMinutes < STALE_AGE_MINUTES) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={`Last updated ${formatAge(ageMinutes)} ago`}
      message={`Anything that others have recorded since ${formatInstant(syncedAt, 'HH:mm [on] D MMM')} is not shown.`}
    />
  );
}

export function TagBanner({ tag }: { tag: Tag }): ReactElement {
  const { title, message, tone } = describeTag(tag);
  return (
    <View role="status" style={[styles.banner, { backgroundColor: tones[tone].color }]}>
      <Icon name={getTagIcon(tag)} size={siteSizes.bannerIcon} color={colors.card} />
      <Fill>
        <AppText variant="display" role="heading" aria-level={2} color={colors.card}>
          {title}
        </AppText>
        <AppText color={colors.card}>{message}</AppText>
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    borderRadius: radii.card,
  },
});
