import { colors } from '@soleboard/core/brand/tokens';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import type { DocumentImages } from '@soleboard/documents/registry';
import sharp from 'sharp';
import { readMedia } from '../media/storage';
import type { CompanyRecords } from '../records/CompanyRecords';

/** Documents with many pictures embed smaller ones, so that 40 photos still fit in an e-mail. */
function getEdgePixels(imageCount: number): number {
  return imageCount > 8 ? 900 : 1400;
}

/** Loads every picture that `data` names as a JPEG data URL, by media key. */
export async function loadDocumentImages(records: CompanyRecords, data: unknown): Promise<DocumentImages> {
  const keys = collectMediaKeys(data);
  const edgePixels = getEdgePixels(keys.length);
  const images: DocumentImages = {};
  for (const key of keys) {
    const file = await readMedia(records, key);
    if (!file.contentType.startsWith('image/')) continue;
    const jpeg = await sharp(file.bytes)
      .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: colors.card })
      .jpeg({ quality: 74 })
      .toBuffer();
    images[key] = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  }
  return images;
}
