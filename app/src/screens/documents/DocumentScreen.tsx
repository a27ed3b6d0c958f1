import { ErrorState, LoadingState } from '@/components/common';
import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { Screen } from '@/components/frame';
import { getDevice } from '@/device/current';
import type { SharedFile } from '@/device/types';
import { useUser } from '@/hooks/useAccount';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { ScreenProps } from '@/navigation/types';
import { fetchDocument, type DocumentAddress } from '@/services/documentService';
import { getErrorMessage } from '@/services/errors';
import { showToast } from '@/stores/overlayStore';
import { useState, type ReactElement } from 'react';

/** Each preview replaces the last, inside the account's directory so that signing out removes it. */
async function loadPreview(address: DocumentAddress, userId: string): Promise<{ file: SharedFile; uri: string }> {
  const { files } = getDevice();
  const path = `${userId}/preview.pdf`;
  const file = await fetchDocument(address);
  await files.writeBytes(path, file.bytes, file.contentType);
  return { file, uri: await files.getUri(path) };
}

/** Previews any record's PDF and shares it. */
export function DocumentScreen({ route: { params: address } }: ScreenProps<'Document'>): ReactElement {
  const { PdfView, share } = getDevice();
  const user = useUser();
  const [isSharing, setIsSharing] = useState(false);
  const { value: preview, error, reload } = useAsyncValue(JSON.stringify(address), () => loadPreview(address, user.id));

  return (
    <Screen
      title={preview?.file.filename ?? 'PDF'}
      layout="fill"
      actions={[
        preview && { label: 'Save', icon: 'download-outline', onPress: () => share.saveFile(preview.file) },
        preview && { label: 'Share', icon: 'share-variant-outline', onPress: () => setIsSharing(true) },
      ]}
    >
      {preview && (
        <PdfView
          uri={preview.uri}
          onError={() => showToast('The preview could not be drawn. You can still save or share the PDF.', true)}
        />
      )}
      {!preview &&
        (error ? (
          <ErrorState title="The PDF is not ready" message={getErrorMessage(error)} onRetry={reload} />
        ) : (
          <LoadingState message="Making the PDF" />
        ))}
      {isSharing && <ShareDocumentSheet address={address} file={preview?.file} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
