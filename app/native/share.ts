import type { SharedFile, ShareService } from '@/device/types';
import { UserError } from '@/services/errors';
import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { saveDocuments } from '@react-native-documents/picker';
import { fromByteArray } from 'base64-js';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { toFileUri } from './files';
import { ignoreCancellation } from './picker';

const IOS_DISMISSAL_DURATION_MS = 500;

/** react-native-share's file provider exposes the cache directory. The recipient sees the file's own name. */
async function writeToCache({ filename, bytes }: SharedFile): Promise<string> {
  const path = `${CachesDirectoryPath}/${filename.replace(/[^\w.-]+/g, '-')}`;
  await writeFile(path, fromByteArray(bytes), 'base64');
  return toFileUri(path);
}

export const share: ShareService = {
  async shareFile(file) {
    const { dismissedAction } = await Share.open({
      url: await writeToCache(file),
      type: file.contentType,
      failOnCancel: false,
    });
    // On Android the library also reports a dismissal after a successful share, unless the receiving app sets a result.
    if (Platform.OS === 'android') return dismissedAction ? 'unknown' : 'shared';
    // The library resolves as it starts to dismiss. Closing the caller's sheet before that ends leaves a blocking modal.
    await new Promise<void>((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
    return dismissedAction ? 'cancelled' : 'shared';
  },

  async saveFile(file) {
    const results = await saveDocuments({
      sourceUris: [await writeToCache(file)],
      fileName: file.filename,
      mimeType: file.contentType,
    }).catch(ignoreCancellation);
    if (results?.[0].error) throw new UserError('The file could not be saved there. Try another folder.');
  },

  copyText: async (text) => Clipboard.setString(text),

  async openUrl(url) {
    await Linking.openURL(url).catch(() => Promise.reject(new UserError('No app on this device can open that.')));
  },
};
