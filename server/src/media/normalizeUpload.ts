import { limits } from '@soleboard/core/rules/limits';
import sharp from 'sharp';
import { ApiError } from '../http/errors';

// No image operation is repeated on the same buffer, so libvips' operation cache would only hold memory.
sharp.cache(false);

export interface FileContent {
  bytes: Buffer;
  contentType: string;
}

const ACCEPTED_FORMATS: readonly string[] = ['jpeg', 'png', 'webp'];

function createUnreadableError(): ApiError {
  return new ApiError(400, 'unreadableFile', 'That file could not be read. Use a JPEG, PNG or WebP picture, or a PDF.');
}

/** Identifies an upload by its content. A picture is re-encoded upright, within 2000 px, without its metadata. */
export async function normalizeUpload(bytes: Buffer): Promise<FileContent> {
  if (bytes.subarray(0, 5).toString('latin1') === '%PDF-') return { bytes, contentType: 'application/pdf' };
  try {
    const { format, width, height, hasAlpha } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw createUnreadableError();
    if (width * height > limits.imagePixels) {
      throw new ApiError(413, 'tooLarge', 'That picture is over 100 megapixels. Use a smaller one.');
    }
    const image = sharp(bytes, { failOn: 'error' })
      .autoOrient()
      .resize(limits.photoEdgePixels, limits.photoEdgePixels, { fit: 'inside', withoutEnlargement: true });
    return hasAlpha
      ? { bytes: await image.png().toBuffer(), contentType: 'image/png' }
      : { bytes: await image.jpeg({ quality: 82 }).toBuffer(), contentType: 'image/jpeg' };
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError();
  }
}
