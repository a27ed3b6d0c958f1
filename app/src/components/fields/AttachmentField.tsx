import { getDevice } from '@/device/current';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { fetchMediaUrl, importMedia } from '@/services/mediaService';
import { useQueueStore } from '@/stores/queueStore';
import type { ReactElement } from 'react';
import { Button, IconButton, Inline, ListRow, RowCard, Stack } from '../common';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PhotoStrip } from './PhotoStrip';

type FileType = 'photo' | 'pdf';

interface AttachmentFieldProps extends FieldFrameProps {
  keyField: FieldBinding<string | null>;
  typeField: FieldBinding<FileType>;
}

/** One photo or one PDF. */
export function AttachmentField({ keyField, typeField, ...frameProps }: AttachmentFieldProps): ReactElement {
  const fileKey = keyField.value;
  const isUploaded = useQueueStore((state) => (state.media[fileKey ?? '']?.state ?? 'uploaded') === 'uploaded');

  const setFile = (key: string | null, type: FileType): void => {
    keyField.onChange(key);
    typeField.onChange(type);
  };

  const choosePdf = async (): Promise<void> => {
    const file = await getDevice().picker.pickDocument('pdf');
    if (file) setFile(await importMedia(file), 'pdf');
  };

  if (fileKey && typeField.value === 'pdf') {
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
            action={<IconButton icon="trash-can-outline" label="Remove PDF" onPress={() => setFile(null, 'photo')} />}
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
        onChange={([key]) => setFile(key ?? null, 'photo')}
      />
      {!fileKey && (
        <Inline>
          <Button isCompact variant="secondary" icon="file-pdf-box" label="Choose a PDF" onPress={choosePdf} />
        </Inline>
      )}
    </Stack>
  );
}
