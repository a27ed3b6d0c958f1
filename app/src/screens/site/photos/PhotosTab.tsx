import { AppText, Button, EmptyState, Fill, Inline, Stack } from '@/components/common';
import { MenuButton } from '@/components/frame';
import { PhotoThumbnail } from '@/components/media/PhotoThumbnail';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useIsOffice, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { usePagedItems } from '@/hooks/usePagedItems';
import type { JobTabProps } from '@/navigation/feature';
import { createId } from '@/services/ids';
import { pickPhotoKeys } from '@/services/mediaService';
import { saveRecord } from '@/services/recordService';
import { space } from '@/theme';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { limits } from '@soleboard/core/rules/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditTextSheet } from '../common/EditTextSheet';
import { useJobPhotos, type JobPhoto } from './useJobPhotos';

async function addPhotos(jobId: string, source: 'camera' | 'library'): Promise<void> {
  for (const fileKey of await pickPhotoKeys(source, limits.photosPerRecord)) {
    await saveRecord('photos', createId(), { jobId, fileKey, addedAt: new Date().toISOString() });
  }
}

function PhotoTile({ photo: { key, label, date, record } }: { photo: JobPhoto }): ReactElement {
  const user = useUser();
  const isOffice = useIsOffice();
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const editable = record && (isOffice || record.createdBy === user.id) ? record : undefined;
  const deleteItem = editable && buildDeleteItem('photos', editable.id);
  return (
    <Stack gap="xs">
      <PhotoThumbnail mediaKey={key} label={label} style={styles.image} onRemove={deleteItem?.onPress} />
      <Inline gap="xs" style={styles.caption}>
        <Fill>
          <AppText variant="strong" numberOfLines={2}>
            {label}
          </AppText>
          <AppText variant="small">{formatInstant(date, 'D MMM YYYY')}</AppText>
        </Fill>
        <MenuButton
          title={label}
          label={`Actions for ${label}`}
          items={[
            editable && { label: 'Edit caption', icon: 'pencil-outline', onPress: () => setIsEditingCaption(true) },
            deleteItem,
          ]}
        />
      </Inline>
      {editable && isEditingCaption && (
        <EditTextSheet
          title="Edit caption"
          label="Caption"
          initialText={editable.caption}
          onSave={(caption) => saveRecord('photos', editable.id, { caption })}
          onClose={() => setIsEditingCaption(false)}
        />
      )}
    </Stack>
  );
}

export function PhotosTab({ job }: JobTabProps): ReactElement {
  const { isWide } = useLayout();
  const photos = useJobPhotos(job.id);
  const { visibleItems, showMore } = usePagedItems(photos);
  const isEmpty = photos.length === 0;
  return (
    <View style={[styles.tab, isEmpty && styles.emptyTab]}>
      {isEmpty && (
        <View>
          <EmptyState
            icon="camera-outline"
            title="No photos yet"
            message="Photograph the site before you start. Handover and inspection photos appear here too."
          />
        </View>
      )}
      <Inline wraps>
        <Button icon="camera-outline" label="Take photo" onPress={() => addPhotos(job.id, 'camera')} />
        <Button
          variant="secondary"
          icon="image-multiple-outline"
          label="Choose photos"
          onPress={() => addPhotos(job.id, 'library')}
        />
      </Inline>
      <View style={styles.grid}>
        {visibleItems.map((photo) => (
          <View key={photo.key} style={[styles.cell, isWide && styles.wideCell]}>
            <PhotoTile photo={photo} />
          </View>
        ))}
      </View>
      {showMore && <Button variant="secondary" label="Show earlier" onPress={showMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: space.sm },
  emptyTab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  cell: { width: '50%', padding: space.sm },
  wideCell: { width: '25%' },
  image: { width: '100%', height: 'auto', aspectRatio: 4 / 3 },
  caption: { alignItems: 'flex-start' },
});
