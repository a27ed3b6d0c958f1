/** Imported on demand: it brings in pdfmake and every document definition. */
import { getDevice } from '@/device/current';
import type { SharedFile } from '@/device/types';
import { useSessionStore } from '@/stores/sessionStore';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import type { Collection } from '@soleboard/core/records/registry';
import { createFontDictionary } from '@soleboard/documents/fonts';
import type { DocumentImages } from '@soleboard/documents/registry';
import { fromByteArray } from 'base64-js';
import pdfmake from 'pdfmake/build/pdfmake';
import { getEngine } from '../sync/activeEngine';
import { findLocalRequest } from './localRequests';
import { readCachedLogo } from './logoCache';
import { buildPartialDefinition } from './missingImages';

const FONT_FILES = { regular: 'regular.ttf', bold: 'bold.ttf' };
/** The picture formats that a PDF can embed, by their first byte. */
const CONTENT_TYPES: Record<number, string | undefined> = { 0xff: 'image/jpeg', 0x89: 'image/png' };

async function readLocalMedia(key: string): Promise<Uint8Array | null> {
  const path = getEngine().media.findPath(key);
  if (path) {
    return getDevice()
      .files.readBytes(path)
      .catch(() => null);
  }
  const { user } = useSessionStore.getState();
  return user && readCachedLogo(user.id, key);
}

async function loadLocalImages(data: unknown): Promise<DocumentImages> {
  const images: DocumentImages = {};
  for (const key of collectMediaKeys(data)) {
    const bytes = await readLocalMedia(key);
    const contentType = bytes && CONTENT_TYPES[bytes[0]];
    if (contentType) images[key] = `data:${contentType};base64,${fromByteArray(bytes)}`;
  }
  return images;
}

/** Returns null if only the server can make this document. */
export async function renderOnDevice(
  collection: Collection,
  id: string,
  query: Record<string, string>,
): Promise<SharedFile | null> {
  const request = findLocalRequest(collection, id, query);
  if (!request) return null;
  const fonts = await getDevice().loadPdfFonts();
  pdfmake.addVirtualFileSystem({ [FONT_FILES.regular]: fonts.regular, [FONT_FILES.bold]: fonts.bold });
  pdfmake.setFonts(createFontDictionary(FONT_FILES));
  const definition = buildPartialDefinition(request, await loadLocalImages(request.data));
  const bytes = new Uint8Array(await pdfmake.createPdf(definition).getBuffer());
  return { filename: request.filename, contentType: 'application/pdf', bytes };
}
