import type { Action } from '@/hooks/useAction';
import { getEngine } from '@/services/sync/activeEngine';
import { useQueueStore } from '@/stores/queueStore';
import { radii, sizes, space } from '@/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { StatusTag, Touchable } from '../common';
import { Sheet } from '../overlay/Sheet';
import { MediaImage } from './MediaImage';

/** Opens the photo at full size. A failed upload shows a retry badge. */
export function PhotoThumbnail({
  mediaKey,
  label,
  onRemove,
  style,
}: {
  mediaKey: string;
  label: string;
  onRemove?: Action;
  /** Overrides the thumbnail's size. */
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasFailed = useQueueStore((state) => state.media[mediaKey]?.state === 'failed');
  return (
    <View>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        <MediaImage mediaKey={mediaKey} label={label} style={[styles.thumbnail, style]} />
      </Touchable>
      {hasFailed && (
        <Touchable
          aria-label={`Retry upload of ${label}`}
          hitSlop={space.md}
          onPress={() => getEngine().reconnect()}
          style={styles.badge}
        >
          <StatusTag label="Retry" tone="warning" icon="refresh" />
        </Touchable>
      )}
      {isOpen && (
        <Sheet
          title={label}
          isLarge
          onClose={() => setIsOpen(false)}
          actions={[
            onRemove && { label: 'Remove photo', icon: 'trash-can-outline', variant: 'secondary', onPress: onRemove },
          ]}
        >
          <MediaImage mediaKey={mediaKey} label={label} fit="contain" style={styles.fullSize} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.field },
  badge: { position: 'absolute', left: space.xs, bottom: space.xs },
  fullSize: { height: sizes.dialog },
});
