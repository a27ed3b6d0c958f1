import { createFontDictionary, type FontFiles } from '@soleboard/documents/fonts';
import { buildDefinition } from '@soleboard/documents/registry';
import pdfmake from 'pdfmake';
import pdfFonts from '../../generated/pdfFonts.json';
import type { RenderJob } from './renderer';

function decodeFamily({ regular, bold }: typeof pdfFonts.text): FontFiles {
  return { regular: Buffer.from(regular, 'base64'), bold: Buffer.from(bold, 'base64') };
}

pdfmake.setFonts(createFontDictionary(decodeFamily(pdfFonts.text), decodeFamily(pdfFonts.lettering)));
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

/** Piscina calls the default export. */
export default function renderPdf({ request, images }: RenderJob): Promise<Uint8Array> {
  return pdfmake.createPdf(buildDefinition(request, images)).getBuffer();
}
