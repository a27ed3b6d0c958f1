import { createFontDictionary } from '@soleboard/documents/fonts';
import { buildDefinition } from '@soleboard/documents/registry';
import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import type { RenderJob } from './renderer';

const resolvePath = createRequire(import.meta.url).resolve;
const fontPaths = {
  regular: resolvePath('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolvePath('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

pdfmake.setFonts(createFontDictionary(fontPaths));
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fontPaths).includes(path));

/** Piscina calls the default export. */
export default function renderPdf({ request, images }: RenderJob): Promise<Uint8Array> {
  return pdfmake.createPdf(buildDefinition(request, images)).getBuffer();
}
