import { getDevice } from '@/device/current';
import { fetchMediaUrl, importMedia } from '@/services/mediaService';
import { useQueueStore } from '@/stores/queueStore';
import type { ReactElement } from 'react';
import { Button, IconButton, Inline, ListRow, RowCard, Stack } from '../common';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PhotoStrip } from './PhotoStrip';

export interface Attachment {
  fileKey: string | null;
  fileType: 'photo' | 'pdf';
}

/** One photo or one PDF. */
export function AttachmentField({
  value: { fileKey, fileType },
  onChange,
  ...frameProps
}: FieldFrameProps & { value: Attachment; onChange(value: Attachment): void }): ReactElement {
  const isUploaded = useQueueStore((state) => (state.media[fileKey ?? '']?.state ?? 'uploaded') === 'uploaded');

  const choosePdf = async (): Promise<void> => {
    const file = await getDevice().picker.pickDocument('pdf');
    if (file) onChange({ fileKey: await importMedia(file), fileType: 'pdf' });
  };

  if (fileKey && fileType === 'pdf') {
    const openPdf = async (): Promise<void> => getDevice().share.openUrl(await fetchMediaUrl(fileKey));
    return (
      <FieldFrame {...frameProps}>
        <RowCard>
          <ListRow
            title="PDF attached"
            subtitle={isUploaded ? 'Open it' : 'It uploads once this is saved'}
            icon="file-pdf-box"
            tone="brand"
            onPress={isUploaded ? openPdf : undefined}
            action={
              <IconButton
                icon="trash-can-outline"
                label="Remove PDF"
                onPress={() => onChange({ fileKey: null, fileType: 'photo' })}
              />
            }
          />
        </RowCard>
      </FieldFrame>
    );
  }
  return (
    <Stack gap="sm">
      <PhotoStrip
        {...frameProps}
        maxCount={1}
        value={fileKey ? [fileKey] : []}
        onChange={([key]) => onChange({ fileKey: key ?? null, fileType: 'photo' })}
      />
      {!fileKey && (
        <Inline>
          <Button variant="secondary" icon="file-pdf-box" label="Choose a PDF" onPress={choosePdf} />
        </Inline>
      )}
    </Stack>
  );
}
