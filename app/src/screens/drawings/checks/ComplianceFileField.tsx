import { Button, IconButton, Inline, ListRow, RowCard } from '@/components/common';
import { FieldFrame } from '@/components/fields';
import { getDevice } from '@/device/current';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { fetchMediaUrl, importMedia, pickPhotoKeys } from '@/services/mediaService';
import { waitForEmptyQueue } from '@/services/recordService';
import type { ReactElement } from 'react';

/** Waits for queued writes first, because the file uploads with the drawing that names it. */
export async function openComplianceFile(fileKey: string): Promise<void> {
  await waitForEmptyQueue();
  await getDevice().share.openUrl(await fetchMediaUrl(fileKey));
}

interface ComplianceFileFieldProps extends FieldBinding<string | null> {
  /** The key already in the drawing. Any other is not uploaded yet and cannot be opened. */
  savedKey: string | null;
}

export function ComplianceFileField({ value, savedKey, error, onChange }: ComplianceFileFieldProps): ReactElement {
  const pickPdf = async (): Promise<void> => {
    const file = await getDevice().picker.pickDocument('pdf');
    if (file) onChange(await importMedia(file));
  };
  const takePhoto = async (): Promise<void> => {
    const [key] = await pickPhotoKeys('camera', 1);
    if (key) onChange(key);
  };
  return (
    <FieldFrame label="Copy to keep with the drawing" error={error}>
      {value ? (
        <RowCard>
          <ListRow
            icon="paperclip"
            tone="info"
            title={value === savedKey ? 'Open the file' : 'File attached'}
            onPress={value === savedKey ? () => openComplianceFile(value) : undefined}
            action={<IconButton icon="close" label="Remove the file" onPress={() => onChange(null)} />}
          />
        </RowCard>
      ) : (
        <Inline wraps>
          <Button label="Choose a PDF" icon="file-outline" variant="secondary" onPress={pickPdf} />
          <Button label="Take a photo" icon="camera-outline" variant="secondary" onPress={takePhoto} />
        </Inline>
      )}
    </FieldFrame>
  );
}
