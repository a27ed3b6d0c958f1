import { createFontDictionary } from '@soleboard/documents/fonts';
import { buildDefinition } from '@soleboard/documents/registry';
import { create as createFont } from 'fontkit';
import pdfmake from 'pdfmake';
import type { TFontFamilyTypes } from 'pdfmake/interfaces';
import pdfFonts from '../../generated/pdfFonts.json';
import type { RenderJob } from './renderer';

/** A parsed font caches every character that it has seen, so it is replaced after this many documents. */
const DOCUMENTS_PER_FONT = 100;

let documentCount = 0;

/** pdfmake passes the font to PDFKit, which accepts a parsed one. @types/pdfmake lists only files. */
function parseFont(base64: string): TFontFamilyTypes['normal'] {
  return createFont(Buffer.from(base64, 'base64')) as unknown as TFontFamilyTypes['normal'];
}

pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

/** Piscina calls the default export. */
export default function renderPdf({ request, images }: RenderJob): Promise<Uint8Array> {
  if (documentCount % DOCUMENTS_PER_FONT === 0) {
    pdfmake.setFonts(createFontDictionary({ regular: parseFont(pdfFonts.regular), bold: parseFont(pdfFonts.bold) }));
  }
  documentCount += 1;
  return pdfmake.createPdf(buildDefinition(request, images)).getBuffer();
}
