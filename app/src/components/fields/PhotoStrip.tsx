import { pickPhotoKeys } from '@/services/mediaService';
import { askToConfirm } from '@/stores/overlayStore';
import { space } from '@/theme';
import { limits } from '@soleboard/core/rules/limits';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Inline } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface PhotoStripProps extends FieldFrameProps {
  /** Media keys. */
  value: readonly string[];
  /** Omit it to show the photos read-only. */
  onChange?(value: string[]): unknown;
  maxCount?: number;
}

export function PhotoStrip({
  value,
  onChange,
  maxCount = limits.photosPerRecord,
  ...frameProps
}: PhotoStripProps): ReactElement {
  // Picking is asynchronous, so the handlers read the props as they stand when it finishes.
  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  });

  const addPhotos = async (source: 'camera' | 'library'): Promise<void> => {
    const keys = await pickPhotoKeys(source, maxCount - value.length);
    if (keys.length > 0) await latest.current.onChange?.([...latest.current.value, ...keys]);
  };

  const removePhoto = async (key: string): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: 'Remove this photo?',
      message: 'It will be taken off this record.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await latest.current.onChange?.(latest.current.value.filter((candidate) => candidate !== key));
  };

  return (
    <FieldFrame {...frameProps}>
      {value.length > 0 && (
        <View style={styles.photos}>
          {value.map((key, index) => (
            <PhotoThumbnail
              key={key}
              mediaKey={key}
              label={`Photo ${index + 1}`}
              onRemove={onChange && (() => removePhoto(key))}
            />
          ))}
        </View>
      )}
      {onChange && value.length < maxCount && (
        <Inline wraps>
          <Button
            isCompact
            variant="secondary"
            icon="camera-outline"
            label="Take photo"
            onPress={() => addPhotos('camera')}
          />
          <Button
            isCompact
            variant="secondary"
            icon="image-multiple-outline"
            label="Choose photos"
            onPress={() => addPhotos('library')}
          />
        </Inline>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginBottom: space.xs },
});
