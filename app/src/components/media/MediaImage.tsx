import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getMediaUri } from '@/services/mediaService';
import { useQueueStore } from '@/stores/queueStore';
import { colors } from '@/theme';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../common';

interface MediaImageProps {
  mediaKey: string;
  label: string;
  fit?: 'cover' | 'contain';
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

export function MediaImage({ mediaKey, label, fit = 'cover', style }: MediaImageProps): ReactElement {
  const isAvailable = useQueueStore((state) => state.media[mediaKey] !== undefined || state.connection !== 'offline');
  const { value: uri, error } = useAsyncValue(`${mediaKey}/${isAvailable}`, () => getMediaUri(mediaKey));
  return (
    <View style={[styles.frame, !uri && styles.empty, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          role="img"
          aria-label={label}
          resizeMode={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {error ? <Icon name="cloud-off-outline" color={colors.secondary} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  empty: { backgroundColor: colors.scene },
});
