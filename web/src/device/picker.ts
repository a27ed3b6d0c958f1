import type { PickedFile, PickerService } from '@/device/types';
import { UserError } from '@/services/errors';
import { limits } from '@soleboard/core/rules/limits';

function openFileDialog(properties: { accept: string; capture?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' }, properties);
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function toPickedFile(blob: Blob, name: string): PickedFile {
  return { uri: URL.createObjectURL(blob), contentType: blob.type, name, byteCount: blob.size };
}

/** Decoding applies the EXIF orientation. A PNG stays a PNG, to keep a logo's transparency. */
async function resizePhoto(file: File): Promise<PickedFile> {
  if (file.size > limits.uploadBytes) throw new UserError(`${file.name} is over 25 MB. Choose a smaller picture.`);
  const bitmap = await createImageBitmap(file).catch(() =>
    Promise.reject(new UserError(`${file.name} could not be read. Use a JPEG, PNG or WebP picture.`)),
  );
  const scale = Math.min(1, limits.photoEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return toPickedFile(
    await canvas.convertToBlob({ type: file.type === 'image/png' ? file.type : 'image/jpeg', quality: 0.85 }),
    file.name,
  );
}

export const picker: PickerService = {
  async pickPhotos(source, maxCount) {
    const sourceProperties = source === 'camera' ? { capture: 'environment' } : { multiple: maxCount > 1 };
    const photos: PickedFile[] = [];
    for (const file of await openFileDialog({ accept: 'image/*', ...sourceProperties })) {
      photos.push(await resizePhoto(file));
    }
    return photos;
  },

  async pickDocument(kind) {
    const [file] = await openFileDialog({ accept: kind === 'pdf' ? 'application/pdf' : '.csv,.tsv,.txt' });
    return file ? toPickedFile(file, file.name) : null;
  },
};
