import { createFontDictionary } from '@soleboard/documents/fonts';
import { buildDefinition } from '@soleboard/documents/registry';
import pdfmake from 'pdfmake';
import pdfFonts from '../../generated/pdfFonts.json';
import type { RenderJob } from './renderer';

const fonts = { regular: Buffer.from(pdfFonts.regular, 'base64'), bold: Buffer.from(pdfFonts.bold, 'base64') };

pdfmake.setFonts(createFontDictionary(fonts));
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

/** Piscina calls the default export. */
export default function renderPdf({ request, images }: RenderJob): Promise<Uint8Array> {
  return pdfmake.createPdf(buildDefinition(request, images)).getBuffer();
}
